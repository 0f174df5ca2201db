import { bestPass } from '@eightcount/contract/rules/passes';
import type { Transaction } from '../../core/transaction';
import { applyCreditChanges, type CreditChange } from '../../queries/plans/credits';
import { lockCurrentPasses, type SubscriptionRow } from '../../queries/plans/passes';

/** The pass that would pay for a session: the chosen one, or else the best. Lock the session first. */
export async function lockUsablePass(
  tx: Transaction,
  userId: string,
  session: { studioId: string; startsAt: Date },
  chosenId?: string | null,
): Promise<SubscriptionRow | undefined> {
  const passes = await lockCurrentPasses(tx.db, { userId, studioId: session.studioId });
  return bestPass(chosenId ? passes.filter((pass) => pass.id === chosenId) : passes, session.startsAt);
}

/** The only way that credits change. An unlimited pass is left as it is. */
export async function changeCredits(tx: Transaction, changes: CreditChange[]): Promise<void> {
  const realChanges = changes.filter((change) => change.delta !== 0);
  if (realChanges.length > 0) await applyCreditChanges(tx.db, realChanges, tx.clock.now());
}

/** The change that takes away all that is left on a locked pass. */
export function expiryOf(pass: SubscriptionRow): CreditChange {
  return { subscriptionId: pass.id, delta: -(pass.creditsLeft ?? 0), reason: 'expiry' };
}
