import type { ReactNode } from 'react';
import { View } from 'react-native';

const TONES = { accent: 'bg-accent', done: 'bg-done' };

/** A bar filled to a share from 0 to 1. Screen readers skip it, so say the figure beside it. */
export function Meter({ share, tone = 'accent' }: { share: number; tone?: keyof typeof TONES }): ReactNode {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-line">
      <View className={`h-2 rounded-full ${TONES[tone]}`} style={{ width: `${Math.min(share, 1) * 100}%` }} />
    </View>
  );
}
