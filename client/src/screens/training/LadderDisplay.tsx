import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text/Text';
import { passAtSpeed } from './drill/ladder';
import { useDrillState } from './useDrill';

export function LadderDisplay(): ReactNode {
  const { t } = useTranslation('training');
  const ladder = useDrillState((state) => state.ladder);
  const speed = useDrillState((state) => state.speed);
  const passes = useDrillState((state) => state.passes);
  if (!ladder) return null;

  return (
    <View className="items-center rounded-2xl bg-scrim px-2.5 py-1.5">
      <Text variant="strong" maxFontSizeMultiplier={1.2}>
        {t('speed', { speed })}
      </Text>
      <Text variant="caption" color="white">
        {speed === 1
          ? t('ladder.top')
          : t('ladder.pass', { pass: passAtSpeed(ladder, passes), total: ladder.passesPerSpeed })}
      </Text>
    </View>
  );
}
