import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface Props {
  onPress?: () => void;
  /** What a screen reader says for a pressable card, if not all of its text. */
  label?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ onPress, label, className = 'gap-2 p-4', children }: Props): ReactNode {
  const classes = `rounded-2xl bg-card shadow-sm ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;

  return (
    <Pressable role="button" aria-label={label} onPress={() => onPress()} className={`${classes} active:opacity-70`}>
      {children}
    </Pressable>
  );
}
