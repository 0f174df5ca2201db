import type { Context } from '../../core/context';
import { inTransaction } from '../../core/transaction';
import { takeDueReminders } from '../../queries/bookings/deadlines';
import { notify } from '../notifications/notify';

const REMINDER_LEAD_MIN = 120;

export function remindOfClasses(context: Context): Promise<void> {
  return inTransaction(context, async (tx) => {
    const due = await takeDueReminders(tx.db, tx.clock.now(), REMINDER_LEAD_MIN);
    await notify(
      tx,
      due.map(({ id, userId, sessionId }) => ({
        userId,
        kind: 'class_reminder',
        payload: { sessionId, bookingId: id },
      })),
    );
  });
}
