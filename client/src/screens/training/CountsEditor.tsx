import type { Counts } from '@eightcount/contract/schemas/training';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Text } from '../../components/text/Text';
import { useBackButton } from '../../core/backButton';
import { useSetCounts } from '../../hooks/training';
import { addTap, clampTempo, tempoOf } from './drill/counts';
import { clampSec, NUDGE_SEC } from './drill/loop';
import { Nudger } from './Nudger';
import { exactTimecode } from './timecode';
import { Transport } from './Transport';
import { useDrill } from './useDrill';
import type { Tools } from './useTools';

const NUDGE_BPM = 0.5;

/** Takes the place of the controls, since a sheet would cover the video that is being counted. */
export function CountsEditor({ videoId, tools }: { videoId: string; tools: Tools }): ReactNode {
  const { t } = useTranslation(['training', 'common']);
  const drill = useDrill();
  const setCounts = useSetCounts(videoId);
  const [taps, setTaps] = useState<number[]>([]);
  const { bpm, firstOneSec } = tools.draftCounts ?? {};

  const edit = (changes: Partial<Counts>): void => tools.setDraftCounts({ bpm, firstOneSec, ...changes });
  const close = (): void => tools.setDraftCounts(null);
  useBackButton(close);

  function tapBeat(): void {
    if (!drill.state.isPlaying) return drill.play();
    const run = addTap(taps, drill.exactPosition());
    setTaps(run);
    edit({ bpm: tempoOf(run) ?? bpm });
  }

  function showSaved(): void {
    tools.setShowsCounts(true);
    close();
  }

  return (
    <View className="gap-2 px-4 pb-2">
      <Transport />
      <Text variant="detail" className="text-center">
        {t('counts.howTo')}
      </Text>
      <View className="min-h-20">
        <Nudger
          labels={t('counts.tempo', { returnObjects: true })}
          value={bpm === undefined ? null : t('counts.bpm', { bpm })}
          onSet={tapBeat}
          onNudge={(direction) => edit({ bpm: clampTempo(Number(bpm) + direction * NUDGE_BPM) })}
        />
      </View>
      <Nudger
        labels={t('counts.firstOne', { returnObjects: true })}
        value={firstOneSec === undefined ? null : exactTimecode(firstOneSec)}
        onSet={() => edit({ firstOneSec: drill.exactPosition() })}
        onNudge={(direction) =>
          edit({ firstOneSec: clampSec(Number(firstOneSec) + direction * NUDGE_SEC, 0, drill.durationSec) })
        }
      />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button kind="outline" label={t('common:cancel')} onPress={close} />
        </View>
        <View className="flex-1">
          <Button
            label={t('common:save')}
            isDisabled={!tools.shownCounts}
            isBusy={setCounts.isPending}
            onPress={() => setCounts.mutate(tools.shownCounts, { onSuccess: showSaved })}
          />
        </View>
      </View>
    </View>
  );
}
