import type { Impact, Scope, Session, SessionCancellation } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import type { Transaction } from '../../core/transaction';
import { countBookingImpact } from '../../queries/bookings/cancellations';
import type { SessionDetails } from '../../queries/sessions/details';
import { updateSessions } from '../../queries/sessions/sessions';
import type { StudioRow } from '../../queries/studios/studios';
import { cancelSessionBookings } from '../bookings/cancel';
import { noteFrom, tellTeachers } from './announce';
import { getSession } from './read';
import { saveRule } from './repeat';
import { idsInScope, requireSession, weekOf, withLockedDates } from './scope';

export async function impactOn({ db }: Context, sessionIds: string[]): Promise<Impact> {
  return { sessions: sessionIds.length, ...(await countBookingImpact(db, sessionIds)) };
}

/** Takes locked sessions. One that is cancelled already is left alone, so that nobody is told twice. */
export async function cancelDates(
  tx: Transaction,
  studio: StudioRow,
  dates: SessionDetails[],
  note?: string,
): Promise<void> {
  const scheduled = dates.filter(({ status }) => status === 'scheduled');
  await updateSessions(
    tx.db,
    scheduled.map(({ id }) => id),
    { status: 'cancelled' },
  );
  for (const date of scheduled) await cancelSessionBookings(tx, date, noteFrom(studio, note));
  await tellTeachers(tx, studio, scheduled);
}

export async function previewCancellation(context: Context, sessionId: string, scope?: Scope): Promise<Impact> {
  const session = await requireSession(context, sessionId);
  const ids = await idsInScope(context, session, scope);
  return impactOn(context, session.status === 'scheduled' ? ids : ids.filter((id) => id !== session.id));
}

export function cancelSession(
  context: Context,
  sessionId: string,
  { scope, note }: SessionCancellation,
): Promise<Session> {
  return withLockedDates(context, sessionId, scope, async (tx, { studio, session, dates, rule }) => {
    await cancelDates(tx, studio, dates, note);
    if (rule && scope === 'following') {
      await saveRule(tx, studio, { ...rule, lastWeek: Math.min(weekOf(session) - 1, rule.lastWeek ?? Infinity) });
    }
    return getSession(tx, sessionId);
  });
}
