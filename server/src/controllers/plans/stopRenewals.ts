import { isRecurring } from '@eightcount/contract/rules/passes';
import type { Context } from '../../core/context';
import { defineQueue, enqueue } from '../../core/queue';
import type { Transaction } from '../../core/transaction';
import { lockCurrentPasses, updatePasses, type SubscriptionRow } from '../../queries/plans/passes';
import { askProvider } from '../billing/provider';
import { endPasses } from './lifecycle';

export const stopRenewalQueue = defineQueue<{ providerRef: string }>('stop-renewal');

export function stopRenewalAtVendor(context: Context, { providerRef }: { providerRef: string }): Promise<void> {
  return askProvider(context, (provider) => provider.stopRenewal(providerRef));
}

export async function queueStops(tx: Transaction, memberships: { providerRef: string | null }[]): Promise<void> {
  const jobs = memberships.flatMap(({ providerRef }) => (providerRef ? { providerRef } : []));
  await enqueue(tx, stopRenewalQueue, jobs);
}

/** Stops those of the locked passes that would renew. A paid-up one runs to its end, and an unpaid one ends now. */
export async function stopRenewals(tx: Transaction, passes: SubscriptionRow[]): Promise<void> {
  const renewing = passes.filter((pass) => isRecurring(pass) && pass.status !== 'ended' && !pass.renewalStoppedAt);
  const unpaid = renewing.filter((pass) => pass.status === 'past_due');

  await updatePasses(tx.db, renewing, { status: 'cancelling', renewalStoppedAt: tx.clock.now() });
  await endPasses(tx, unpaid);
  await queueStops(tx, renewing);
}

export async function stopRenewalsOf(tx: Transaction, userId: string): Promise<void> {
  await stopRenewals(tx, await lockCurrentPasses(tx.db, { userId }));
}
