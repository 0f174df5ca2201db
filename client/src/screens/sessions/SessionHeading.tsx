import type { Session } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { localStartOf } from '../../core/wallClock';

/** Says which session a form is about. */
export function SessionHeading({ session }: { session: Session }): ReactNode {
  const format = useFormat();
  return (
    <View>
      <Text variant="label" color="accent-text">
        {format.dayAndTime(localStartOf(session))}
      </Text>
      <Text variant="heading">{session.title}</Text>
    </View>
  );
}
