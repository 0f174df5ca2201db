import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { GUTTER } from '../../../components/layout/Screen';
import { Picture } from '../../../components/pictures/Picture';
import { Icon } from '../../../components/text/Icon';
import type { Trim } from '../../../core/trim';
import { playTime } from '../../../core/videoFacts';
import { useFrame } from '../../../hooks/uploads';
import type { PickedVideo } from '../../../ports/library';

const FRAME_COUNT = 8;

// Each handle lies outside the chosen part, so the two never cover each other.
const HANDLE_WIDTH = 48;

// Keeps the handles on screen, and clear of the system's back gesture.
const SIDE_ROOM = 32;

const EDGES = {
  startSec: { label: 'trimStart', icon: 'chevron-left', shift: -HANDLE_WIDTH, shape: 'self-end rounded-l-xl' },
  endSec: { label: 'trimEnd', icon: 'chevron-right', shift: 0, shape: 'self-start rounded-r-xl' },
} as const;

interface Props {
  file: PickedVideo;
  trim: Trim;
  onMove(edge: keyof Trim, seconds: number): void;
}

function Frame({ uri, seconds }: { uri: string; seconds: number }): ReactNode {
  const url = useFrame(uri, seconds);
  return <View className="flex-1 bg-panel">{url ? <Picture url={url} /> : null}</View>;
}

interface HandleProps extends Pick<Props, 'trim' | 'onMove'> {
  edge: keyof Trim;
  pointsPerSec: number;
}

function Handle({ edge, trim, pointsPerSec, onMove }: HandleProps): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'upload' });
  const { label, icon, shift, shape } = EDGES[edge];
  const seconds = trim[edge];
  const [grabbedAtSec, setGrabbedAtSec] = useState<number | null>(null);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onBegin(() => setGrabbedAtSec(seconds))
    .onUpdate(({ translationX }) => onMove(edge, (grabbedAtSec ?? seconds) + translationX / pointsPerSec))
    .onFinalize(() => setGrabbedAtSec(null));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(label)}
        aria-valuetext={playTime(seconds)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(edge, seconds + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        className="absolute h-full"
        style={{ left: SIDE_ROOM + seconds * pointsPerSec + shift, width: HANDLE_WIDTH }}
      >
        <View className={`h-full w-6 items-center justify-center bg-caution ${shape}`}>
          <Icon name={icon} color="black" />
        </View>
      </View>
    </GestureDetector>
  );
}

/** Stills from the whole video, with a handle at each end of the chosen part. It spans the page. */
export function TrimStrip({ file, trim, onMove }: Props): ReactNode {
  const width = useWindowDimensions().width - 2 * (GUTTER + SIDE_ROOM);
  const pointsPerSec = width / file.durationSec;
  const [start, end] = [trim.startSec * pointsPerSec, trim.endSec * pointsPerSec];

  return (
    <View className="h-16">
      <View className="h-16 flex-row" style={{ width, marginLeft: SIDE_ROOM }}>
        {Array.from({ length: FRAME_COUNT }, (_, index) => (
          <Frame key={index} uri={file.uri} seconds={((index + 0.5) * file.durationSec) / FRAME_COUNT} />
        ))}
        <View className="absolute left-0 h-full bg-scrim" style={{ width: start }} />
        <View className="absolute h-full border-y-4 border-caution" style={{ left: start, width: end - start }} />
        <View className="absolute right-0 h-full bg-scrim" style={{ left: end }} />
      </View>
      <Handle edge="startSec" trim={trim} pointsPerSec={pointsPerSec} onMove={onMove} />
      <Handle edge="endSec" trim={trim} pointsPerSec={pointsPerSec} onMove={onMove} />
    </View>
  );
}
