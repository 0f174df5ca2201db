import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded, type Loadable } from '../feedback/Loaded';
import { Text } from '../text/Text';

/** Lies over a grid without sessions, and says why it has none. Unless it offers a retry, taps go through it. */
export function WeekPlaceholder({ from, emptyText }: { from: Loadable<unknown>; emptyText: string }): ReactNode {
  return (
    <View
      pointerEvents={from.error ? 'box-none' : 'none'}
      className="absolute inset-x-10 bottom-0 top-32 justify-center"
    >
      <View className="rounded-2xl border border-line bg-canvas">
        <Loaded from={from}>{() => <Text className="p-5 text-center">{emptyText}</Text>}</Loaded>
      </View>
    </View>
  );
}
