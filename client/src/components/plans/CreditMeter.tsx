import type { ReactNode } from 'react';
import { View } from 'react-native';

const MAX_MARKS = 20;

/** A punch card: one mark a credit, or a share of the marks where there are too many to draw. */
export function CreditMeter({ left, of }: { left: number; of: number }): ReactNode {
  const whole = Math.max(left, of);
  const marks = Math.min(whole, MAX_MARKS);
  const filled = Math.ceil((left * marks) / whole);

  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: marks }, (_, index) => (
        <View key={index} className={`h-2 flex-1 rounded-full ${index < filled ? 'bg-accent' : 'bg-line'}`} />
      ))}
    </View>
  );
}
