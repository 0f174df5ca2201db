import { useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../providers/theme';

/** Spins only for a pull, not for reloads in the background. On Android the scroll view passes itself in as a child. */
export function PullToRefresh({ refresh, ...fromScrollView }: { refresh(): Promise<unknown> }): ReactNode {
  const { colors } = useTheme();
  const [isPulled, setIsPulled] = useState(false);

  function pull(): void {
    setIsPulled(true);
    void refresh().finally(() => setIsPulled(false));
  }

  return (
    <RefreshControl
      {...fromScrollView}
      refreshing={isPulled}
      onRefresh={pull}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  );
}
