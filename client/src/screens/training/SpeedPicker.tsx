import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/text/Text';
import { SPEEDS } from './drill/ladder';
import { useDrill, useDrillState } from './useDrill';

export function SpeedPicker(): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  const chosen = useDrillState((state) => state.speed);

  return (
    <View role="radiogroup" aria-label={t('speeds')} className="flex-row rounded-xl bg-card">
      {SPEEDS.map((speed) => (
        <Pressable
          key={speed}
          role="radio"
          aria-label={t('speed', { speed })}
          aria-checked={speed === chosen}
          onPress={() => drill.setSpeed(speed)}
          className={`min-h-12 flex-1 items-center justify-center rounded-xl active:opacity-60 ${speed === chosen ? 'bg-quiet' : 'bg-card'}`}
        >
          <Text variant="label" color={speed === chosen ? 'on-accent' : 'ink'} numberOfLines={1} adjustsFontSizeToFit>
            {t('speed', { speed })}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
