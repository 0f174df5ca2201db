import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../stores/connection';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export function OfflineBanner({ text }: { text?: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-caution px-4 py-1.5">
      <Icon name="cloud-off-outline" size={16} color="black" />
      <Text variant="label" color="black" className="shrink">
        {text ?? t('offline')}
      </Text>
    </View>
  );
}
