import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { Tables } from '../../core/tables';
import type { SubscriptionRow } from './passes';

export const SWEEP_SIZE = 500;

/** A pass that a booking has locked is left for the next sweep. */
function selectBatch(db: Database): SelectQueryBuilder<Tables, 'subscriptions', SubscriptionRow> {
  return db.selectFrom('subscriptions').selectAll().limit(sql.lit(SWEEP_SIZE)).forNoKeyUpdate().skipLocked();
}

/** Leaves out bought memberships, whose end the vendor reports. */
export function lockRunOutPasses(db: Database, now: Date): Promise<SubscriptionRow[]> {
  return selectBatch(db)
    .where('status', '<>', sql.lit('ended'))
    .where('periodEnd', '<=', now)
    .where((where) => where.not(where.and({ kind: 'membership', source: 'purchase' })))
    .orderBy('periodEnd')
    .execute();
}

export function lockPassesToWarnOf(db: Database, now: Date): Promise<SubscriptionRow[]> {
  return selectBatch(db)
    .where('warnAt', '<=', now)
    .where('periodEnd', '>', now)
    .where('creditsLeft', '>', 0)
    .where('status', '<>', 'past_due')
    .orderBy('warnAt')
    .execute();
}

export function lockMembershipsToCheck(db: Database, now: Date): Promise<SubscriptionRow[]> {
  return selectBatch(db).where('checkAt', '<=', now).orderBy('checkAt').execute();
}
