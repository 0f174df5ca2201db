import type { Transaction } from '../../core/transaction';
import { listActiveBookings } from '../../queries/bookings/bookings';
import type { StudioRow } from '../../queries/studios/studios';
import { grantFreeCancellation } from '../bookings/cancel';
import { notify, type Notice } from '../notifications/notify';

interface Note {
  note?: string;
  authorId?: string;
}

/** A note names its author, so that it is erased with their account. */
export const noteFrom = (studio: StudioRow, note?: string): Note => (note ? { note, authorId: studio.ownerId } : {});

/** Tells those booked of a new time or teacher. They may then cancel with a full return until the start. */
export async function announceChange(
  tx: Transaction,
  sessionIds: string[],
  { note, authorId }: Note = {},
): Promise<void> {
  await grantFreeCancellation(tx, sessionIds);
  const bookings = await listActiveBookings(tx.db, sessionIds);
  await notify(
    tx,
    bookings.map(({ id, userId, sessionId }) => ({
      userId,
      authorId,
      kind: 'session_changed',
      payload: { sessionId, bookingId: id, note },
    })),
  );
}

/** Tells each teacher once, naming the first of their dates. The owner made the change, and knows of it. */
export async function tellTeachers(
  tx: Transaction,
  studio: StudioRow,
  dates: { id: string; teacherId: string | null }[],
): Promise<void> {
  const notices = new Map<string, Notice>();
  for (const { id, teacherId } of dates) {
    if (teacherId === null || teacherId === studio.ownerId || notices.has(teacherId)) continue;
    notices.set(teacherId, {
      userId: teacherId,
      kind: 'teaching_changed',
      payload: { studioId: studio.id, sessionId: id },
    });
  }
  await notify(tx, [...notices.values()]);
}
