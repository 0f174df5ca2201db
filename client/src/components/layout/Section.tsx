import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';

export interface SectionProps {
  title?: string;
  /** A line of explanation below the content. */
  note?: string;
  children: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title ? <Text variant="heading">{title}</Text> : null}
      {children}
      {note ? <Text variant="detail">{note}</Text> : null}
    </View>
  );
}
