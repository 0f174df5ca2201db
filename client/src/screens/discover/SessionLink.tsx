import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { SessionCard } from '../../components/sessions/SessionCard';

/** A session's card, which opens the session. */
export function SessionLink(card: Omit<ComponentProps<typeof SessionCard>, 'onPress'>): ReactNode {
  const { navigate } = useNavigation();
  return <SessionCard {...card} onPress={() => navigate('Session', { sessionId: card.session.id })} />;
}
