import type { Session } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SessionTime } from '../../components/sessions/SessionTime';
import { Text } from '../../components/text/Text';

/** Says which session a form is about. */
export function SessionHeading({ session }: { session: Session }): ReactNode {
  return (
    <View>
      <SessionTime session={session} />
      <Text variant="heading">{session.title}</Text>
    </View>
  );
}
