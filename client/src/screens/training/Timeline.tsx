import type { Counts } from '@eightcount/contract/schemas/training';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Text } from '../../components/text/Text';
import { Draggable } from './Draggable';
import { everyOne } from './drill/counts';
import { NUDGE_SEC, STEP_SEC, type Marker, type Span } from './drill/loop';
import { exactTimecode, timecode } from './timecode';
import { useDrill, useDrillState } from './useDrill';

// Room for a marker at either end, clear of the system's back gesture.
const INSET = 40;
const MARKER_TARGET = 48;

interface Scale {
  pointsPerSec: number;
}

function Playhead({ pointsPerSec }: Scale): ReactNode {
  const drill = useDrill();
  const positionSec = useSharedValue(drill.state.positionSec);
  useEffect(() => drill.store.subscribe((state) => positionSec.set(state.positionSec)), [drill, positionSec]);
  const movement = useAnimatedStyle(() => ({ transform: [{ translateX: positionSec.get() * pointsPerSec }] }));

  return (
    <Animated.View pointerEvents="none" style={[{ position: 'absolute', left: INSET }, movement]}>
      <View className="-ml-0.5 h-10 w-1 rounded-full bg-white" />
    </Animated.View>
  );
}

function Scrubber({ pointsPerSec }: Scale): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  return (
    <Draggable
      label={t('position')}
      value={useDrillState((state) => timecode(state.positionSec))}
      style={{ left: 0, right: 0 }}
      onDrag={({ x }) => drill.seek((x - INSET) / pointsPerSec)}
      onAdjust={(direction) => drill.step(direction * STEP_SEC)}
    />
  );
}

/** Each hangs outside the loop, so that both can be taken however short it is. */
function LoopMarker({ loop, marker, pointsPerSec }: Scale & { loop: Span; marker: Marker }): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  const isStart = marker === 'startSec';

  return (
    <Draggable
      label={t(`${marker}.name`)}
      value={exactTimecode(loop[marker])}
      style={{ left: INSET + loop[marker] * pointsPerSec - (isStart ? MARKER_TARGET : 0), width: MARKER_TARGET }}
      onDrag={({ translationX }) =>
        drill.shiftMarker(marker, Math.round(translationX / pointsPerSec / NUDGE_SEC) * NUDGE_SEC)
      }
      onAdjust={(direction) => drill.shiftMarker(marker, direction)}
    >
      <View
        className={`h-8 w-6 items-center justify-center bg-caution ${isStart ? 'self-end rounded-l-lg' : 'rounded-r-lg'}`}
      >
        <Text variant="label" color="black" allowFontScaling={false}>
          {t(`${marker}.letter`)}
        </Text>
      </View>
    </Draggable>
  );
}

export function Timeline({ counts }: { counts: Counts | null }): ReactNode {
  const { durationSec } = useDrill();
  const loop = useDrillState((state) => state.loop);
  const pointsPerSec = (useWindowDimensions().width - 2 * INSET) / durationSec;

  return (
    <View className="mt-1 h-12 justify-center">
      <View className="h-8 justify-center" style={{ marginHorizontal: INSET }}>
        <View className="h-2 rounded-full bg-panel" />
        {counts &&
          everyOne(counts, durationSec).map((second) => (
            <View key={second} className="absolute h-4 w-px bg-edge" style={{ left: second * pointsPerSec }} />
          ))}
        {loop && (
          <View
            className="absolute h-8 border-y-2 border-caution bg-glass"
            style={{ left: loop.startSec * pointsPerSec, width: (loop.endSec - loop.startSec) * pointsPerSec }}
          />
        )}
      </View>
      <Scrubber pointsPerSec={pointsPerSec} />
      {loop && <LoopMarker loop={loop} marker="startSec" pointsPerSec={pointsPerSec} />}
      {loop && <LoopMarker loop={loop} marker="endSec" pointsPerSec={pointsPerSec} />}
      <Playhead pointsPerSec={pointsPerSec} />
    </View>
  );
}
