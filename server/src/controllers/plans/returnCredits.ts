import { randomUUID } from 'node:crypto';
import { outlivesPass, returnedCreditEnd } from '@eightcount/contract/rules/passes';
import type { NewRow } from '../../core/tables';
import type { Transaction } from '../../core/transaction';
import type { CreditChange } from '../../queries/plans/credits';
import { insertPasses, lockPasses, type SubscriptionRow } from '../../queries/plans/passes';
import { changeCredits } from './credits';
import { emptyPass } from './lifecycle';

/** It keeps the old pass's payment, so that its credits are refunded if the studio closes. */
function packOfReturns(id: string, from: SubscriptionRow, credits: number, now: Date): NewRow<'subscriptions'> {
  const { userId, studioId, name, paymentRef } = from;
  const periodEnd = returnedCreditEnd(now);
  return emptyPass({ id, userId, studioId, name, paymentRef, source: 'return', kind: 'pack', credits, periodEnd }, now);
}

/**
 * Gives back the credit of each booking that took one. A credit that must outlive its pass comes back as a small pack
 * of its own: extending the pass would also extend its other credits, and move a membership off its billing date.
 */
export async function returnCredits(
  tx: Transaction,
  bookings: { id: string; subscriptionId: string | null }[],
  { byStudio }: { byStudio: boolean },
): Promise<void> {
  const passIds = bookings.flatMap((booking) => booking.subscriptionId ?? []);
  if (passIds.length === 0) return;

  const now = tx.clock.now();
  const countedPasses = (await lockPasses(tx.db, passIds)).filter((pass) => pass.credits !== null);
  const newPacks: NewRow<'subscriptions'>[] = [];
  const returns: CreditChange[] = [];

  for (const pass of countedPasses) {
    const paidFor = bookings.filter((booking) => booking.subscriptionId === pass.id);
    const needsPack = outlivesPass(pass, byStudio, now);
    const subscriptionId = needsPack ? randomUUID() : pass.id;
    if (needsPack) newPacks.push(packOfReturns(subscriptionId, pass, paidFor.length, now));
    for (const booking of paidFor) returns.push({ subscriptionId, bookingId: booking.id, delta: 1, reason: 'return' });
  }

  if (newPacks.length > 0) await insertPasses(tx.db, newPacks);
  await changeCredits(tx, returns);
}
