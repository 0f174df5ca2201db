import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import type { NewRow } from '../../core/tables';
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

export async function listFollowed(
  db: Database,
  userId: string,
  { after, limit }: { after?: Position; limit: number },
): Promise<(SummaryRow & { followedAt: Date })[]> {
  const { rows } = await sql<SummaryRow & { followedAt: Date }>`
    select profile.*, follows.created_at as followed_at
    from follows, lateral (${selectProfile(userId, sql.ref('follows.targetId'))} limit 1) as profile
    where follows.user_id = ${userId}
      ${after ? sql`and (follows.created_at, follows.target_id) < (${after.at}, ${after.id})` : sql``}
    order by follows.created_at desc, follows.target_id desc
    limit ${limit}
  `.execute(db);
  return rows;
}
