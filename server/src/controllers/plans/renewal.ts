import { isUnwantedRenewal, nextCheckTime, statusAfterReport } from '@eightcount/contract/rules/memberships';
import { expiryWarningTime } from '@eightcount/contract/rules/passes';
import type { Context } from '../../core/context';
import { defineQueue, enqueue } from '../../core/queue';
import { orNotFound } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import type { MembershipState } from '../../ports/billing';
import { findPayment } from '../../queries/billing/payments';
import { lockMembershipsToCheck } from '../../queries/plans/deadlines';
import { findPassDetails } from '../../queries/plans/details';
import { lockPass, updatePass, updatePasses, type SubscriptionRow } from '../../queries/plans/passes';
import { recordPayment } from '../billing/payments';
import { askProvider } from '../billing/provider';
import { refundUnwanted } from '../billing/refunds';
import { notify } from '../notifications/notify';
import { changeCredits, expiryOf } from './credits';
import { endPasses } from './lifecycle';
import { queueStops } from './stopRenewals';
import { sweepPasses } from './sweep';

type Renewal = MembershipState['renewals'][number];

/** One job a membership, so that one that fails holds up no other. */
export const membershipCheckQueue = defineQueue<{ subscriptionId: string }>('check-membership', { batchSize: 5 });

export function queueMembershipChecks(context: Context): Promise<void> {
  return sweepPasses(context, lockMembershipsToCheck, async (tx, passes) => {
    const jobs = passes.map((pass) => ({ subscriptionId: pass.id }));
    await updatePasses(tx.db, passes, { checkAt: null });
    await enqueue(tx, membershipCheckQueue, jobs);
  });
}

/** Records a charge once, and says whether it pays for a period. If it doesn't, it is refunded. */
async function keepRenewal(
  tx: Transaction,
  pass: SubscriptionRow,
  renewal: Renewal,
  currency: string,
): Promise<boolean> {
  const { providerRef, amountCents, paidAt } = renewal;
  const known = await findPayment(tx.db, providerRef);
  if (known?.refundId) return false;

  const payer = { userId: pass.userId, studioId: pass.studioId, subscriptionId: pass.id };
  const payment =
    known ?? (await recordPayment(tx, { ...payer, providerRef, amountCents, currency, createdAt: paidAt }));
  if (!isUnwantedRenewal(pass, paidAt)) return true;

  await refundUnwanted(tx, payment);
  return false;
}

async function startPeriod(
  tx: Transaction,
  pass: SubscriptionRow,
  renewal: Renewal,
  periodEnd: Date,
): Promise<SubscriptionRow> {
  await changeCredits(tx, [expiryOf(pass), { subscriptionId: pass.id, delta: pass.credits ?? 0, reason: 'renewal' }]);
  const period = { periodStart: renewal.paidAt, periodEnd };
  return updatePass(tx.db, pass.id, {
    ...period,
    warnAt: expiryWarningTime(period),
    paymentRef: renewal.providerRef,
    priceCents: renewal.amountCents,
  });
}

/** Gives the pass in the period that has been paid for. */
async function followPayments(
  tx: Transaction,
  pass: SubscriptionRow,
  report: MembershipState,
  currency: string,
): Promise<SubscriptionRow> {
  const fresh = report.renewals.slice(report.renewals.findIndex((each) => each.providerRef === pass.paymentRef) + 1);
  if (fresh.length === 0 && pass.status !== 'ended') return updatePass(tx.db, pass.id, { periodEnd: report.periodEnd });

  let newestKept: Renewal | undefined;
  for (const renewal of fresh) if (await keepRenewal(tx, pass, renewal, currency)) newestKept = renewal;

  // A vendor may charge a day ahead. The old period's credits stay until it is over.
  const isOver = pass.periodEnd <= tx.clock.now();
  return newestKept && isOver ? startPeriod(tx, pass, newestKept, report.periodEnd) : pass;
}

async function followStatus(tx: Transaction, pass: SubscriptionRow, report: MembershipState): Promise<void> {
  const now = tx.clock.now();
  const status = statusAfterReport(pass, report.status, now);
  // An ended pass is watched for as long as the vendor might still charge for it.
  const { periodEnd } = status === 'ended' ? report : pass;
  await updatePass(tx.db, pass.id, { status, checkAt: nextCheckTime(periodEnd, report.status, now) });
  if (report.status === 'active' && status !== 'active') await queueStops(tx, [pass]);
  if (status === pass.status) return;

  if (status === 'ended') await endPasses(tx, [pass]);
  if (status === 'past_due') {
    const payload = { studioId: pass.studioId, subscriptionId: pass.id };
    await notify(tx, [{ userId: pass.userId, kind: 'pass_past_due', payload }]);
  }
}

/** Brings a bought membership into line with what the vendor reports. */
export async function checkMembership(context: Context, { subscriptionId }: { subscriptionId: string }): Promise<void> {
  const asked = orNotFound(await findPassDetails(context.db, subscriptionId));
  const providerRef = orNotFound(asked.providerRef);
  const report = await askProvider(context, (provider) => provider.getMembership(providerRef));

  await inTransaction(context, async (tx) => {
    const pass = orNotFound(await lockPass(tx.db, subscriptionId));
    // Another check renewed it while the vendor answered, so this report may be the older one.
    if (pass.paymentRef !== asked.paymentRef) return;
    await followStatus(tx, await followPayments(tx, pass, report, asked.currency), report);
  });
}
