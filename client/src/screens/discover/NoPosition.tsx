import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useHomeCity } from '../../hooks/places';
import { useDiscoverChoices } from '../../stores/discover';

const ICONS = {
  locating: 'crosshairs-gps',
  denied: 'map-marker-off-outline',
  unavailable: 'crosshairs-question',
} as const;

interface Props {
  reason: keyof typeof ICONS;
  onRetry(): void;
  onChoosePlace(): void;
}

/** Offers a place in place of the phone's position, also while that is still being found. */
export function NoPosition({ reason, onRetry, onChoosePlace }: Props): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const home = useHomeCity();

  return (
    <ScrollView contentContainerClassName="grow gap-2 p-4">
      <EmptyState
        icon={ICONS[reason]}
        text={t(`position.${reason}`)}
        action={reason === 'locating' ? undefined : { kind: 'link', label: t('common:retry'), onPress: onRetry }}
      />
      <Button label={t('position.enterPlace')} onPress={onChoosePlace} />
      {home && (
        <Button
          kind="outline"
          label={t('position.useHome', { city: home.name })}
          onPress={() => useDiscoverChoices.setState({ place: home })}
        />
      )}
      {reason === 'denied' && (
        <Button kind="link" label={t('common:openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </ScrollView>
  );
}
