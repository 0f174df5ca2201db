import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import { pagedBy, type Paging } from '../pagedBy';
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
  paging: Paging,
): Promise<(UserRow & { blockedAt: Date })[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .selectAll('users')
    .select('blocks.createdAt as blockedAt')
    .where('blocks.userId', '=', userId)
    .where('users.deletedAt', 'is', null)
    .$call(pagedBy('blocks.createdAt', 'blocks.blockedId', 'desc', paging))
    .execute();
}
