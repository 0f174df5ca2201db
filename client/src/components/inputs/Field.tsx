import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';

export interface FieldFrame {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldFrame & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" color="accent-text">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}
