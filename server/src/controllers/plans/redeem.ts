import { blocksPurchaseOf } from '@eightcount/contract/rules/passes';
import { addHours } from 'date-fns';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import type { PurchasedItem, Receipt } from '../../ports/billing';
import { findPayment } from '../../queries/billing/payments';
import { lockCurrentPasses } from '../../queries/plans/passes';
import { lockPriceTerms, type PriceTerms } from '../../queries/plans/plans';
import { lockUser } from '../../queries/users/users';
import { claimReceipt, recordPayment } from '../billing/payments';
import { refundUnwanted } from '../billing/refunds';
import { issuePass } from './lifecycle';
import { checkMembership } from './renewal';
import { queueStops } from './stopRenewals';

type PlanItem = Extract<PurchasedItem, { kind: 'plan' }>;

async function buysPass(tx: Transaction, receipt: Receipt, terms: PriceTerms): Promise<boolean> {
  if (terms.retiredAt || receipt.amountCents !== terms.priceCents || receipt.currency !== terms.currency) return false;

  // The lock also makes two receipts for one membership take turns.
  const buyer = await lockUser(tx.db, receipt.userId);
  const held = await lockCurrentPasses(tx.db, { userId: buyer.id, studioId: terms.studioId });
  return !buyer.deletedAt && !held.some((pass) => blocksPurchaseOf(pass, terms.planId));
}

function issueBoughtPass(tx: Transaction, { userId, providerRef }: Receipt, terms: PriceTerms): Promise<string> {
  const { studioId, planId, kind, name, credits, priceCents } = terms;
  const now = tx.clock.now();
  return issuePass(tx, {
    userId,
    studioId,
    planId,
    source: 'purchase',
    kind,
    name,
    credits,
    priceCents,
    providerRef,
    paymentRef: providerRef,
    periodEnd: addHours(now, terms.days * 24),
    // The first check brings a membership's end into step with the vendor's.
    checkAt: kind === 'membership' ? now : null,
  });
}

async function redeemOnce(tx: Transaction, item: PlanItem, receipt: Receipt): Promise<void> {
  if (!(await claimReceipt(tx, receipt.providerRef))) return;
  const terms = await lockPriceTerms(tx.db, item.providerPriceId);

  const isWanted = terms && !item.renewalOf && (await buysPass(tx, receipt, terms));
  const subscriptionId = isWanted ? await issueBoughtPass(tx, receipt, terms) : null;
  const { userId, providerRef, amountCents, currency } = receipt;
  const studioId = terms?.studioId;
  const payment = await recordPayment(tx, { userId, studioId, subscriptionId, providerRef, amountCents, currency });
  if (isWanted) return;

  await refundUnwanted(tx, payment);
  const renews = item.renewalOf !== undefined || terms?.kind === 'membership';
  if (renews) await queueStops(tx, [{ providerRef: item.renewalOf ?? providerRef }]);
}

/** Records a payment for a plan, and makes its pass or refunds it. Safe to repeat. */
export async function redeemPlanReceipt(context: Context, item: PlanItem, receipt: Receipt): Promise<void> {
  if (item.renewalOf) {
    // A restore hands in renewals too. They belong to the membership that the first payment bought, if it bought one.
    const first = await findPayment(context.db, item.renewalOf);
    if (!first) throw new Refusal('receipt_unknown');
    if (first.subscriptionId) return checkMembership(context, { subscriptionId: first.subscriptionId });
  }
  await inTransaction(context, (tx) => redeemOnce(tx, item, receipt));
}
