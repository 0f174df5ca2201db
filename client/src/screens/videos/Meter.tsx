import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A bar that is filled to `fraction`, from 0 to 1. */
export function Meter({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="h-2 overflow-hidden rounded-full bg-panel"
    >
      <View className="h-2 rounded-full bg-accent" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
