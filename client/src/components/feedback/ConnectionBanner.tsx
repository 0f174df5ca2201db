import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline, useServerStore } from '../../stores/connection';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** Warns that a screen may be out of date. */
export function ConnectionBanner({ offlineText }: { offlineText?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAnswering = useServerStore((state) => state.isAnswering);
  if (isOnline && isAnswering) return null;

  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-caution px-4 py-1.5">
      <Icon name="cloud-off-outline" size={16} color="black" />
      <Text variant="label" color="black" className="shrink">
        {isOnline ? t('notAnswering') : (offlineText ?? t('offline'))}
      </Text>
    </View>
  );
}
