import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** One line of chips, which scrolls sideways if it must. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}
