import type { Context } from '../../core/context';
import { lockPassesToWarnOf, lockRunOutPasses } from '../../queries/plans/deadlines';
import { updatePasses, type SubscriptionRow } from '../../queries/plans/passes';
import { notify, type Notice } from '../notifications/notify';
import { endPasses } from './lifecycle';
import { sweepPasses } from './sweep';

export function endRunOutPasses(context: Context): Promise<void> {
  return sweepPasses(context, lockRunOutPasses, endPasses);
}

function expiryWarning({ id, userId, studioId, creditsLeft, periodEnd }: SubscriptionRow): Notice {
  const payload = { studioId, subscriptionId: id, credits: creditsLeft ?? 0, expiresAt: periodEnd.toISOString() };
  return { userId, kind: 'credits_expiring', payload };
}

/** Once a period. An empty pass keeps its turn, in case a credit comes back to it. */
export function warnOfExpiringCredits(context: Context): Promise<void> {
  return sweepPasses(context, lockPassesToWarnOf, async (tx, passes) => {
    await updatePasses(tx.db, passes, { warnAt: null });
    await notify(tx, passes.map(expiryWarning));
  });
}
