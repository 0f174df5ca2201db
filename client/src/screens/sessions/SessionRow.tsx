import type { Session } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { localStartOf } from '../../core/wallClock';
import { Fullness } from './Fullness';

/** A session as its own studio sees it, in a `MenuGroup`. */
export function SessionRow({ session, onPress }: { session: Session; onPress(): void }): ReactNode {
  const format = useFormat();
  const detail = [session.roomName, session.teacher?.displayName].filter(Boolean).join(' · ');

  return (
    <Pressable role="button" onPress={() => onPress()} className="flex-row gap-3 py-3 active:opacity-50">
      <Text variant="strong" color={session.status === 'scheduled' ? 'accent-text' : 'ink-faint'} className="min-w-12">
        {format.time(localStartOf(session))}
      </Text>
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {session.title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        <Fullness session={session} />
      </View>
    </Pressable>
  );
}
