import type { ComponentProps, ReactNode } from 'react';
import { SessionCard } from '../../components/sessions/SessionCard';
import { Fullness } from './Fullness';

/** A session as its owner and its teacher see it: with its room, and how full it is. */
export function StaffSessionCard(
  props: Pick<ComponentProps<typeof SessionCard>, 'session' | 'showsDay' | 'onPress'>,
): ReactNode {
  const { session } = props;
  return <SessionCard {...props} placeNote={session.roomName ?? undefined} footer={<Fullness session={session} />} />;
}
