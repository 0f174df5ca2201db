import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionCard } from '../../components/sessions/SessionCard';
import { useFormat } from '../../core/format';
import { dateOf, localStartOf, today, type PlacedTime } from '../../core/wallClock';

/** A session's card, which opens the session. */
export function SessionLink(card: Omit<ComponentProps<typeof SessionCard>, 'onPress'>): ReactNode {
  const { navigate } = useNavigation();
  return <SessionCard {...card} onPress={() => navigate('Session', { sessionId: card.session.id })} />;
}

/** Names the day of a session, by its studio's clock: "Today", "Tomorrow" or "Tuesday 23 March". */
export function useDayHeading(): (session: PlacedTime) => string {
  const { t } = useTranslation('discover');
  const format = useFormat();

  return (session) => {
    const day = dateOf(localStartOf(session));
    if (day === today(session.utcOffsetMin)) return t('days.today');
    if (day === addLocalDays(today(session.utcOffsetMin), 1)) return t('days.tomorrow');
    return format.dateAs(day, { weekday: 'long', day: 'numeric', month: 'long' });
  };
}
