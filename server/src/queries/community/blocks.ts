import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import type { Row } from '../../core/tables';
import type { UserRow } from '../users/users';

export async function insertBlock(db: Database, block: Row<'blocks'>): Promise<void> {
  await db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(db: Database, userId: string, blockedId: string): Promise<void> {
  await db.deleteFrom('blocks').where('userId', '=', userId).where('blockedId', '=', blockedId).execute();
}

export function listBlockedUsers(
  db: Database,
  userId: string,
  { after, limit }: { after?: Position; limit: number },
): Promise<(UserRow & { blockedAt: Date })[]> {
  let query = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .selectAll('users')
    .select('blocks.createdAt as blockedAt')
    .where('blocks.userId', '=', userId)
    .where('users.deletedAt', 'is', null);
  if (after) query = query.where(sql`(blocks.created_at, blocks.blocked_id)`, '<', sql`(${after.at}, ${after.id})`);
  return query.orderBy('blocks.createdAt', 'desc').orderBy('blocks.blockedId', 'desc').limit(limit).execute();
}
