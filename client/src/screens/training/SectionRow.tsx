import type { VideoSection } from '@eightcount/contract/schemas/training';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/menus/rows';
import { isSameSpan } from './drill/loop';
import { spanTimecode } from './timecode';
import { useDrill, useDrillState } from './useDrill';

interface Props {
  section: VideoSection;
  onJump(): void;
  /** Buttons after the row. */
  children?: ReactNode;
}

/** Jumps to a section and loops it. */
export function SectionRow({ section, onJump, children }: Props): ReactNode {
  const drill = useDrill();
  const isLooping = useDrillState((state) => isSameSpan(section, state.loop));

  function jump(): void {
    drill.playLoop(section);
    onJump();
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ChoiceRow label={section.label} detail={spanTimecode(section)} isChosen={isLooping} onPress={jump} />
      </View>
      {children && <View className="-mr-3 flex-row">{children}</View>}
    </View>
  );
}
