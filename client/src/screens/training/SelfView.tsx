import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text/Text';
import { usePorts } from '../../providers/ports';

export function SelfView(): ReactNode {
  const { t } = useTranslation('training');
  const { Viewfinder } = usePorts().camera;
  const isFocused = useIsFocused();

  return (
    <View className="flex-1 items-start justify-end overflow-hidden">
      {isFocused && <Viewfinder facing="front" />}
      <View className="mb-4 ml-1 rounded-full bg-scrim px-2 py-1">
        <Text variant="caption" color="white">
          {t('self.notRecorded')}
        </Text>
      </View>
    </View>
  );
}
