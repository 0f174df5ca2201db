import type { InferResult } from 'kysely';
import type { Database } from '../../core/database';
import { anyOf } from '../anyOf';
import { pagedBy, type Paging } from '../pagedBy';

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
  { studioId, hasEnded, ...paging }: Paging & { studioId?: string; hasEnded: boolean },
): Promise<PassDetails[]> {
  let query = selectPassDetails(db)
    .where('subscriptions.userId', '=', userId)
    .where('subscriptions.status', hasEnded ? '=' : '<>', 'ended');
  if (studioId) query = query.where('subscriptions.studioId', '=', studioId);
  return query.$call(pagedBy('subscriptions.createdAt', 'subscriptions.id', 'desc', paging)).execute();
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
