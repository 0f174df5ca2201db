import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { STEP_SEC } from './drill/loop';
import { useDrill, useDrillState } from './useDrill';

function StepButton({ direction }: { direction: 1 | -1 }): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  return (
    <Pressable
      role="button"
      aria-label={t(direction > 0 ? 'stepForward' : 'stepBack', { seconds: STEP_SEC })}
      onPress={() => drill.step(direction * STEP_SEC)}
      className="h-14 w-14 items-center justify-center rounded-full bg-card active:opacity-50"
    >
      <Icon name={direction > 0 ? 'fast-forward' : 'rewind'} size={22} />
      <Text variant="caption" color="ink" maxFontSizeMultiplier={1.3}>
        {t('step', { seconds: STEP_SEC })}
      </Text>
    </Pressable>
  );
}

export function Transport(): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  const isPlaying = useDrillState((state) => state.isPlaying);

  return (
    <View className="flex-row items-center justify-center gap-2">
      <StepButton direction={-1} />
      <Pressable
        role="button"
        aria-label={t(isPlaying ? 'pause' : 'play')}
        onPress={() => drill.togglePlaying()}
        className="h-16 w-16 items-center justify-center rounded-full bg-white active:opacity-70"
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={36} color="black" />
      </Pressable>
      <StepButton direction={1} />
    </View>
  );
}
