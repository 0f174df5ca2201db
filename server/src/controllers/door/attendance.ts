import { whyListIsClosed } from '@eightcount/contract/rules/checkIn';
import type { Attendance, RosterEntry } from '@eightcount/contract/schemas/door';
import type { Transaction } from '../../core/transaction';
import { listActiveBookings } from '../../queries/bookings/bookings';
import { applyAttendance } from '../../queries/door/attendance';
import type { RosterRow } from '../../queries/door/roster';
import { deleteClassEntries, insertEntryOnce } from '../../queries/progress/entries';
import type { SessionDetails } from '../../queries/sessions/details';
import { announceBookings } from '../bookings/announce';
import { presentRosterEntry } from './present';

/** The only way that attendance changes. */
export async function setAttendance(
  tx: Transaction,
  tickets: Pick<RosterRow, 'id' | 'userId' | 'sessionId'>[],
  status: Attendance,
  staffId: string | null,
): Promise<void> {
  const ids = tickets.map((ticket) => ticket.id);
  const changed = tickets.map((ticket) => ({ ...ticket, status }));
  await applyAttendance(tx.db, ids, { status, staffId, at: tx.clock.now() });
  announceBookings(tx, changed);
}

export async function markAttended(
  tx: Transaction,
  session: SessionDetails,
  ticket: RosterRow,
  staffId: string,
): Promise<RosterEntry> {
  await setAttendance(tx, [ticket], 'attended', staffId);
  await insertEntryOnce(tx.db, {
    userId: ticket.userId,
    type: 'class',
    sessionId: session.id,
    seconds: session.durationMin * 60,
    at: session.startsAt,
  });
  return presentRosterEntry(tx, { ...ticket, status: 'attended', checkedInAt: tx.clock.now() });
}

export async function markAbsent(
  tx: Transaction,
  session: SessionDetails,
  ticket: RosterRow,
  staffId: string,
): Promise<RosterEntry> {
  const status = session.status === 'completed' ? 'no_show' : 'confirmed';
  await setAttendance(tx, [ticket], status, staffId);
  await deleteClassEntries(tx.db, session.id, ticket.userId);
  return presentRosterEntry(tx, { ...ticket, status, checkedInAt: null });
}

/** For a session with a new start. If that shuts its door again, those who came early get their unused tickets back. */
export async function takeBackEarlyCheckIns(tx: Transaction, moved: SessionDetails): Promise<void> {
  if (whyListIsClosed(moved, 'owner', tx.clock.now()) === null) return;

  const attended = (await listActiveBookings(tx.db, [moved.id])).filter((booking) => booking.status === 'attended');
  if (attended.length === 0) return;
  await setAttendance(tx, attended, 'confirmed', null);
  await deleteClassEntries(tx.db, moved.id);
}
