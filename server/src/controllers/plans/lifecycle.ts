import { expiryWarningTime } from '@eightcount/contract/rules/passes';
import { orNotFound } from '../../core/refusal';
import type { NewRow } from '../../core/tables';
import type { Transaction } from '../../core/transaction';
import { enrolClient } from '../../queries/clients/enrol';
import { insertPasses, updatePasses, type SubscriptionRow } from '../../queries/plans/passes';
import { changeCredits, expiryOf } from './credits';

type PassTerms = Omit<NewRow<'subscriptions'>, 'periodStart' | 'createdAt'> & { credits: number | null };

/** A pass starts empty and gets its credits through `changeCredits`, so that its history adds up. */
export function emptyPass(terms: PassTerms, now: Date): NewRow<'subscriptions'> {
  return {
    ...terms,
    creditsLeft: terms.credits === null ? null : 0,
    periodStart: now,
    warnAt: expiryWarningTime({ periodStart: now, periodEnd: terms.periodEnd }),
    createdAt: now,
  };
}

/** Gives the new pass's id. */
export async function issuePass(tx: Transaction, terms: PassTerms): Promise<string> {
  const now = tx.clock.now();
  await enrolClient(tx.db, { studioId: terms.studioId, userId: terms.userId, createdAt: now }).execute();
  const [pass] = await insertPasses(tx.db, [emptyPass(terms, now)]);
  const subscriptionId = orNotFound(pass).id;
  await changeCredits(tx, [{ subscriptionId, delta: terms.credits ?? 0, reason: terms.source }]);
  return subscriptionId;
}

/** Ends locked passes, and with them their credits. */
export async function endPasses(tx: Transaction, passes: SubscriptionRow[]): Promise<void> {
  const now = tx.clock.now();
  const endingEarly = passes.filter((pass) => pass.periodEnd > now);
  await changeCredits(tx, passes.map(expiryOf));
  await updatePasses(tx.db, passes, { status: 'ended', warnAt: null });
  await updatePasses(tx.db, endingEarly, { periodEnd: now });
}
