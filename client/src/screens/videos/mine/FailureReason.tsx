import type { ReactNode } from 'react';
import { Text } from '../../../components/text/Text';

export function FailureReason({ text }: { text: string }): ReactNode {
  return (
    <Text role="alert" variant="label" color="accent-text">
      {text}
    </Text>
  );
}
