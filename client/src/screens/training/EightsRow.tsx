import type { Counts } from '@eightcount/contract/schemas/training';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { eightsIn, loopOfEights, nextOne, previousOne, shiftByEight } from './drill/counts';
import { useDrill, useDrillState } from './useDrill';

const LOOP_LENGTHS = [1, 2, 4];

export function EightsRow({ counts }: { counts: Counts }): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  const loop = useDrillState((state) => state.loop);
  const loopedEights = loop && eightsIn(counts, loop);

  function step(direction: 1 | -1): void {
    if (loop) drill.playLoop(shiftByEight(counts, loop, direction, drill.durationSec));
    else drill.seek((direction > 0 ? nextOne : previousOne)(counts, drill.state.positionSec));
  }

  function loopEights(eights: number): void {
    const fromSec = loop && loopedEights ? loop.startSec : drill.state.positionSec;
    drill.playLoop(loopOfEights(counts, fromSec, eights, drill.durationSec));
  }

  return (
    <View className="flex-row items-center gap-1.5 px-2">
      <IconButton icon="skip-previous" label={t('counts.previous')} onPress={() => step(-1)} />
      {LOOP_LENGTHS.map((eights) => {
        const isChosen = eights === loopedEights;
        return (
          <Pressable
            key={eights}
            role="radio"
            aria-label={t('counts.loop', { count: eights })}
            aria-checked={isChosen}
            onPress={() => loopEights(eights)}
            className={`min-h-12 flex-1 flex-row items-center justify-center gap-1 rounded-xl active:opacity-60 ${isChosen ? 'bg-caution' : 'bg-card'}`}
          >
            <Icon name="repeat" size={16} color={isChosen ? 'black' : 'ink'} />
            <Text variant="label" color={isChosen ? 'black' : 'ink'} maxFontSizeMultiplier={1.3}>
              {t('counts.eights', { eights })}
            </Text>
          </Pressable>
        );
      })}
      <IconButton icon="skip-next" label={t('counts.next')} onPress={() => step(1)} />
    </View>
  );
}
