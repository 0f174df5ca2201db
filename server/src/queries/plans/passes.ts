import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges, Tables } from '../../core/tables';
import { anyOf } from '../anyOf';

export type SubscriptionRow = Row<'subscriptions'>;

export function insertPasses(db: Database, passes: NewRow<'subscriptions'>[]): Promise<SubscriptionRow[]> {
  return db.insertInto('subscriptions').values(passes).returningAll().execute();
}

/** Always in the order of their ids, so that two transactions don't wait for each other. */
function selectLocking(db: Database): SelectQueryBuilder<Tables, 'subscriptions', SubscriptionRow> {
  return db.selectFrom('subscriptions').selectAll().orderBy('id').forNoKeyUpdate();
}

export function lockPass(db: Database, id: string): Promise<SubscriptionRow | undefined> {
  return selectLocking(db).where('id', '=', id).executeTakeFirst();
}

export function lockPasses(db: Database, ids: string[]): Promise<SubscriptionRow[]> {
  return selectLocking(db).where('id', '=', anyOf(ids)).execute();
}

/** The passes that haven't ended, of a person, a studio or both. */
export function lockCurrentPasses(
  db: Database,
  of: { userId: string; studioId?: string } | { studioId: string },
): Promise<SubscriptionRow[]> {
  return selectLocking(db)
    .where((where) => where.and(of))
    .where('status', '<>', 'ended')
    .execute();
}

export function lockCurrentPassesOfAll(db: Database, userIds: string[], studioId: string): Promise<SubscriptionRow[]> {
  return selectLocking(db)
    .where('userId', '=', anyOf(userIds))
    .where('studioId', '=', studioId)
    .where('status', '<>', 'ended')
    .execute();
}

/** Credits change only through `applyCreditChanges`. */
type PassChanges = Omit<RowChanges<'subscriptions'>, 'creditsLeft'>;

export function updatePass(db: Database, id: string, changes: PassChanges): Promise<SubscriptionRow> {
  return db.updateTable('subscriptions').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export async function updatePasses(db: Database, passes: { id: string }[], changes: PassChanges): Promise<void> {
  const ids = passes.map((pass) => pass.id);
  await db.updateTable('subscriptions').set(changes).where('id', '=', anyOf(ids)).execute();
}
