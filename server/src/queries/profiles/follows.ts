import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow } from '../../core/tables';
import { pagedBy, type Paging } from '../pagedBy';
import { selectProfile, type SummaryRow } from './summaries';

export async function insertFollow(db: Database, follow: NewRow<'follows'>): Promise<void> {
  await db
    .insertInto('follows')
    .values(follow)
    .onConflict((on) => on.doNothing())
    .execute();
}

export async function deleteFollow(db: Database, userId: string, targetId: string): Promise<void> {
  await db.deleteFrom('follows').where('userId', '=', userId).where('targetId', '=', targetId).execute();
}

export function countFollowers(
  db: Database,
  viewerId: string,
  targetId: string,
): Promise<{ followerCount: number; isFollowed: boolean }> {
  const ownFollow = db.selectFrom('follows').where('userId', '=', viewerId).where('targetId', '=', targetId);
  return db
    .selectFrom('follows')
    .select((eb) => [
      sql<number>`count(*)::int`.as('followerCount'),
      eb.exists(ownFollow).$castTo<boolean>().as('isFollowed'),
    ])
    .where('targetId', '=', targetId)
    .executeTakeFirstOrThrow();
}

export function listFollowed(
  db: Database,
  userId: string,
  paging: Paging,
): Promise<(SummaryRow & { followedAt: Date })[]> {
  const profile = sql<SummaryRow>`(${selectProfile(userId, sql.ref('follows.targetId'))} limit 1)`;
  return db
    .selectFrom('follows')
    .crossJoinLateral(profile.as('profile'))
    .selectAll('profile')
    .select('follows.createdAt as followedAt')
    .where('follows.userId', '=', userId)
    .$call(pagedBy('follows.createdAt', 'follows.targetId', 'desc', paging))
    .execute();
}
