import type { Video } from '@eightcount/contract/schemas/videos';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookVideoButton } from '../videos/BookVideoButton';
import { ControlButton } from './ControlButton';
import { EightsRow } from './EightsRow';
import { LoopRow } from './LoopRow';
import { SectionsSheet } from './SectionsSheet';
import { SpeedPicker } from './SpeedPicker';
import { ToolsSheet } from './ToolsSheet';
import { Transport } from './Transport';
import { useDrill, useDrillState } from './useDrill';
import type { Tools } from './useTools';

// Four speeds of 48 pt between two buttons just fit the narrowest phone.
const MIDDLE = 'w-48 grow-[3]';

export function Controls({ video, tools }: { video: Video; tools: Tools }): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  const loop = useDrillState((state) => state.loop);
  const isMirrored = useDrillState((state) => state.isMirrored);
  const [sheet, setSheet] = useState<'sections' | 'tools' | null>(null);

  function openSections(): void {
    drill.pause();
    setSheet('sections');
  }

  return (
    <View className="gap-2 pb-1">
      {loop && <LoopRow loop={loop} />}
      {tools.shownCounts && <EightsRow counts={tools.shownCounts} />}
      <View className="flex-row items-center">
        <ControlButton
          icon="flip-horizontal"
          label={t('mirror')}
          isOn={isMirrored}
          onPress={() => drill.toggleMirror()}
        />
        <View className={MIDDLE}>
          <Transport />
        </View>
        <ControlButton
          icon="repeat"
          label={t('loop')}
          isOn={loop !== null}
          onPress={() => (loop ? drill.setLoop(null) : drill.placeMarkerHere('startSec'))}
        />
      </View>
      <View className="flex-row items-center">
        <ControlButton icon="bookmark-multiple-outline" label={t('sections.open')} onPress={openSections} />
        <View className={MIDDLE}>
          <SpeedPicker />
        </View>
        <ControlButton icon="tune-variant" label={t('tools')} onPress={() => setSheet('tools')} />
      </View>
      <BookVideoButton video={video} />
      {sheet === 'sections' && (
        <SectionsSheet video={video} breakdowns={tools.breakdowns} onClose={() => setSheet(null)} />
      )}
      {sheet === 'tools' && <ToolsSheet video={video} tools={tools} onClose={() => setSheet(null)} />}
    </View>
  );
}
