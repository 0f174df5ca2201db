import type { Context } from '../../core/context';
import type { Database } from '../../core/database';
import { inTransaction, type Transaction } from '../../core/transaction';
import { SWEEP_SIZE } from '../../queries/plans/deadlines';
import type { SubscriptionRow } from '../../queries/plans/passes';

/** Works through all passes that are due, one short transaction a batch. */
export async function sweepPasses(
  context: Context,
  lockDue: (db: Database, now: Date) => Promise<SubscriptionRow[]>,
  settle: (tx: Transaction, passes: SubscriptionRow[]) => Promise<void>,
): Promise<void> {
  let settled: number;
  do {
    settled = await inTransaction(context, async (tx) => {
      const passes = await lockDue(tx.db, tx.clock.now());
      if (passes.length > 0) await settle(tx, passes);
      return passes.length;
    });
  } while (settled === SWEEP_SIZE);
}
