import { isRecurring, unusedCents } from '@eightcount/contract/rules/passes';
import type { Context } from '../../core/context';
import type { Transaction } from '../../core/transaction';
import { deleteGrants } from '../../queries/clients/grants';
import { lockCurrentPasses, updatePasses } from '../../queries/plans/passes';
import { listRunningPassPayments, type PassPayment } from '../../queries/plans/payments';
import { retirePlansOf } from '../../queries/plans/plans';
import { queueRefunds } from '../billing/refunds';
import { notify, type Notice } from '../notifications/notify';
import { endPasses } from './lifecycle';
import { stopRenewals } from './stopRenewals';

type PassRefund = Pick<PassPayment, 'paymentId' | 'userId' | 'amountCents' | 'currency'>;

async function listPassRefunds({ db, clock }: Context, studioId: string): Promise<PassRefund[]> {
  const now = clock.now();
  const payments = await listRunningPassPayments(db, studioId, now);
  return payments
    .map((payment) => ({ ...payment, amountCents: unusedCents(payment, now) }))
    .filter((refund) => refund.amountCents > 0);
}

/** What closing the studio now would refund for passes, with the credits of its upcoming bookings returned. */
export async function previewStudioPassRefunds(
  context: Context,
  studioId: string,
): Promise<{ refunds: number; amountCents: number }> {
  const refunds = await listPassRefunds(context, studioId);
  return { refunds: refunds.length, amountCents: refunds.reduce((sum, refund) => sum + refund.amountCents, 0) };
}

/** One notice a holder, with the sum of their refunds if they have any. */
function closureNotices(studioId: string, holders: { userId: string }[], refunds: PassRefund[]): Notice[] {
  const totals = new Map<string, { amountCents: number; currency: string }>();
  for (const { userId, amountCents, currency } of refunds) {
    totals.set(userId, { amountCents: amountCents + (totals.get(userId)?.amountCents ?? 0), currency });
  }
  const userIds = new Set(holders.map((holder) => holder.userId));
  return [...userIds].map((userId) => ({
    userId,
    kind: 'studio_closed',
    payload: { studioId, ...totals.get(userId) },
  }));
}

/** Call it once the studio's sessions are cancelled, so that no credit comes back afterwards. Safe to run twice. */
export async function closeStudioPasses(tx: Transaction, studioId: string): Promise<void> {
  await retirePlansOf(tx.db, studioId, tx.clock.now());
  await deleteGrants(tx.db, { studioId });
  await stopRenewals(tx, await lockCurrentPasses(tx.db, { studioId }));

  // Read again: stopping has ended the unpaid memberships.
  const passes = await lockCurrentPasses(tx.db, { studioId });
  const refunds = await listPassRefunds(tx, studioId);
  await queueRefunds(tx, refunds);
  await endPasses(tx, passes);
  // A check finds, and refunds, a renewal that the vendor has charged ahead.
  await updatePasses(tx.db, passes.filter(isRecurring), { checkAt: tx.clock.now() });
  await notify(tx, closureNotices(studioId, passes, refunds));
}
