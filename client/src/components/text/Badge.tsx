import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const TONES = {
  neutral: { className: 'bg-panel', color: 'ink' },
  done: { className: 'bg-done', color: 'black' },
  caution: { className: 'bg-caution', color: 'black' },
  accent: { className: 'bg-accent', color: 'on-accent' },
  event: { className: 'bg-slot-event', color: 'white' },
  moved: { className: 'bg-slot-moved', color: 'white' },
  cancelled: { className: 'bg-slot-cancelled', color: 'white' },
} as const;

export type BadgeTone = keyof typeof TONES;

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: BadgeTone }): ReactNode {
  return (
    <View className="flex-row">
      <View className={`shrink rounded-full px-2.5 py-1 ${TONES[tone].className}`}>
        <Text variant="caption" color={TONES[tone].color}>
          {label}
        </Text>
      </View>
    </View>
  );
}
