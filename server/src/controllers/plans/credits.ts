import { bestPass } from '@eightcount/contract/rules/passes';
import type { Transaction } from '../../core/transaction';
import {
  applyCreditChanges,
  lockPassesAtStudio,
  type CreditChange,
  type SubscriptionRow,
} from '../../queries/plans/credits';

/** The pass that would pay for a session: the chosen one, or else the best. Lock the session first. */
export async function lockUsablePass(
  tx: Transaction,
  userId: string,
  session: { studioId: string; startsAt: Date },
  chosenId?: string | null,
): Promise<SubscriptionRow | undefined> {
  const passes = await lockPassesAtStudio(tx.db, userId, session.studioId);
  return bestPass(chosenId ? passes.filter((pass) => pass.id === chosenId) : passes, session.startsAt);
}

/** The only way that credits change. An unlimited pass is left as it is. */
export async function changeCredits(tx: Transaction, changes: CreditChange[]): Promise<void> {
  if (changes.length > 0) await applyCreditChanges(tx.db, changes, tx.clock.now());
}
