import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges } from '../../core/tables';
import { anyOf } from '../anyOf';

export type SubscriptionRow = Row<'subscriptions'>;

export function insertPasses(db: Database, passes: NewRow<'subscriptions'>[]): Promise<SubscriptionRow[]> {
  return db.insertInto('subscriptions').values(passes).returningAll().execute();
}

export function lockPass(db: Database, id: string): Promise<SubscriptionRow | undefined> {
  return db.selectFrom('subscriptions').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

export function lockPasses(db: Database, ids: string[]): Promise<SubscriptionRow[]> {
  return db
    .selectFrom('subscriptions')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** The passes that haven't ended, of a person, a studio or both. */
export function lockCurrentPasses(
  db: Database,
  of: { userId: string; studioId?: string } | { studioId: string },
): Promise<SubscriptionRow[]> {
  return db
    .selectFrom('subscriptions')
    .selectAll()
    .where((where) => where.and(of))
    .where('status', '<>', 'ended')
    .orderBy('id')
    .forNoKeyUpdate()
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
