import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDrill } from './useDrill';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  value: string;
  style: ViewStyle;
  onDrag(finger: { x: number; translationX: number }): void;
  /** A screen reader's swipe up or down. */
  onAdjust(direction: 1 | -1): void;
  children?: ReactNode;
}

/** A slider on the timeline. The video waits while it is held. */
export function Draggable({ label, value, style, onDrag, onAdjust, children }: Props): ReactNode {
  const drill = useDrill();
  const drag = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => {
      drill.beginDrag();
      onDrag({ x, translationX: 0 });
    })
    .onUpdate(onDrag)
    .onFinalize(() => drill.endDrag());

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // iOS gives `role="slider"` no trait, and VoiceOver could not move it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={value}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)}
        className="absolute h-12 justify-center"
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
