import { ATTENDEE_STATUSES } from '@eightcount/contract/rules/checkIn';
import type { AttendeeMessage, SentMessage } from '@eightcount/contract/schemas/door';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { inTransaction } from '../../core/transaction';
import { listActiveBookings } from '../../queries/bookings/bookings';
import { notify } from '../notifications/notify';
import { enforceRateLimit } from '../system/rateLimit';

const MESSAGES_BY_SESSION = { name: 'messages-by-session', maxHits: 3, windowSec: 600 };

export function messageAttendees(
  context: Context,
  authorId: string,
  sessionId: string,
  { text }: AttendeeMessage,
): Promise<SentMessage> {
  return inTransaction(context, async (tx) => {
    const bookings = await listActiveBookings(tx.db, [sessionId]);
    const attendees = bookings.filter((booking) => ATTENDEE_STATUSES.includes(booking.status));
    if (attendees.length === 0) throw new Refusal('no_attendees');
    await enforceRateLimit(tx, MESSAGES_BY_SESSION, sessionId);

    await notify(
      tx,
      attendees.map(({ userId }) => ({
        userId,
        authorId,
        kind: 'session_message',
        payload: { sessionId, note: text },
      })),
    );
    return { recipients: attendees.length };
  });
}
