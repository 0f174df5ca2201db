import type { Context } from '../../core/context';
import { defineQueue } from '../../core/queue';
import { inTransaction } from '../../core/transaction';
import {
  deleteOwnRows,
  deleteReportsOnDeletedComments,
  deleteRowsAbout,
  eraseFromOthersNotifications,
} from '../../queries/account/erasure';
import { lockCurrentPasses } from '../../queries/plans/passes';
import { cancelFutureBookingsOf } from '../bookings/cancel';
import { endPasses } from '../plans/lifecycle';
import { removeTeacherEverywhere } from '../studios/leave';
import { eraseReactionsOf } from '../videos/reactions';

export const erasureQueue = defineQueue<{ userId: string }>('erase-account', { batchSize: 1, timeLimitSec: 120 });

/** Each step is safe to run twice, so a restart only makes it begin again. */
export async function eraseAccount(context: Context, { userId }: { userId: string }): Promise<void> {
  await inTransaction(context, (tx) => removeTeacherEverywhere(tx, userId));
  // Once more, for a booking that was under way during the deletion.
  await cancelFutureBookingsOf(context, userId);

  await inTransaction(context, async (tx) => {
    await endPasses(tx, await lockCurrentPasses(tx.db, { userId }));
    await eraseReactionsOf(tx, userId);
    await eraseFromOthersNotifications(tx.db, userId);
    await deleteRowsAbout(tx.db, userId);
    await deleteOwnRows(tx.db, userId);
    await deleteReportsOnDeletedComments(tx.db);
  });
}
