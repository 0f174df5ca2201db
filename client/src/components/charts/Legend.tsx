import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';

/** Says what colours stand for. Each is given as its class. */
export function Legend({ entries }: { entries: { label: string; color?: string }[] }): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3">
      {entries.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1">
          <View className={`h-3 w-3 rounded-sm border border-glass ${color}`} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
