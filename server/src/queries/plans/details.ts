import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import { anyOf } from '../anyOf';

/** What a reply shows of the studio behind a pass or a grant. */
export const STUDIO_COLUMNS = [
  'studios.name as studioName',
  'studios.pictureKey',
  'studios.address',
  'studios.lat',
  'studios.lng',
  'studios.timezone',
  'studios.currency',
] as const;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely derives the row's type from this.
function selectPassDetails(db: Database) {
  return db
    .selectFrom('subscriptions')
    .innerJoin('studios', 'studios.id', 'subscriptions.studioId')
    .selectAll('subscriptions')
    .select(STUDIO_COLUMNS);
}

export type PassDetails = InferResult<ReturnType<typeof selectPassDetails>>[number];

export function findPassDetails(db: Database, id: string): Promise<PassDetails | undefined> {
  return selectPassDetails(db).where('subscriptions.id', '=', id).executeTakeFirst();
}

/** Newest first. */
export function listPassesOf(
  db: Database,
  userId: string,
  { studioId, hasEnded, after, limit }: { studioId?: string; hasEnded: boolean; after?: Position; limit: number },
): Promise<PassDetails[]> {
  let query = selectPassDetails(db)
    .where('subscriptions.userId', '=', userId)
    .where('subscriptions.status', hasEnded ? '=' : '<>', 'ended');
  if (studioId) query = query.where('subscriptions.studioId', '=', studioId);
  if (after)
    query = query.where(sql<boolean>`(subscriptions.created_at, subscriptions.id) < (${after.at}, ${after.id})`);
  return query.orderBy('subscriptions.createdAt', 'desc').orderBy('subscriptions.id', 'desc').limit(limit).execute();
}

/** The one that ends soonest comes first. */
export function listCurrentPassesAt(db: Database, studioId: string, userIds: string[]): Promise<PassDetails[]> {
  return selectPassDetails(db)
    .where('subscriptions.studioId', '=', studioId)
    .where('subscriptions.userId', '=', anyOf(userIds))
    .where('subscriptions.status', '<>', 'ended')
    .orderBy('subscriptions.periodEnd')
    .execute();
}
