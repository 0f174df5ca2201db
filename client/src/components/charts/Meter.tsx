import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp } from '../../core/clamp';

const TONES = { accent: 'bg-accent', done: 'bg-done' };
const MAX_PARTS = 20;

interface Props {
  /** From 0 to 1. */
  share: number;
  tone?: keyof typeof TONES;
  /** Divides the bar like a punch card, unless the parts are too many to draw. */
  parts?: number;
}

/** A bar that is partly filled. Screen readers skip it, so say the figure beside it. */
export function Meter({ share, tone = 'accent', parts = 1 }: Props): ReactNode {
  const count = parts <= MAX_PARTS ? parts : 1;
  const fills = Array.from({ length: count }, (_, index) => clamp(share * count - index, 0, 1));

  return (
    <View aria-hidden className="flex-row gap-1">
      {fills.map((fill, index) => (
        <View key={index} className="h-2 flex-1 overflow-hidden rounded-full bg-line">
          <View className={`h-2 rounded-full ${TONES[tone]}`} style={{ width: `${Math.round(fill * 100)}%` }} />
        </View>
      ))}
    </View>
  );
}
