import { linkUrl } from '@eightcount/contract/links';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';
import { showFailure, showToast } from '../../core/toast';
import type { CalendarEvent } from '../../ports/calendar';
import { usePorts } from '../../providers/ports';

function eventOf({ id, title, startsAt, durationMin, timezone, studio, teacher, roomName }: Session): CalendarEvent {
  return {
    title,
    startsAt: new Date(startsAt),
    endsAt: addMinutes(startsAt, durationMin),
    timezone,
    location: `${studio.name}, ${studio.address}`,
    notes: [teacher?.displayName, roomName, linkUrl('Session', id)].filter(Boolean).join('\n'),
  };
}

/** Gives a function that opens the phone's event editor for a session, and says how it went. */
export function useAddToCalendar(): (session: Session) => Promise<void> {
  const { t } = useTranslation('bookings');
  const { calendar } = usePorts();

  return async (session) => {
    const outcome = await calendar.propose(eventOf(session)).catch(showFailure);
    if (outcome === 'saved') showToast({ title: t('calendar.saved') });
    if (outcome === 'denied') showToast({ type: 'error', title: t('calendar.denied'), detail: t('calendar.allow') });
  };
}
