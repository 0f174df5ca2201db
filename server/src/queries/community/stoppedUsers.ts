import { sql, type NotNull } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import type { UserRow } from '../users/users';

export function listStoppedUsers(
  db: Database,
  { after, limit }: { after?: Position; limit: number },
): Promise<(UserRow & { postingStoppedAt: Date })[]> {
  let query = db
    .selectFrom('users')
    .selectAll()
    .where('postingStoppedAt', 'is not', null)
    .where('deletedAt', 'is', null)
    .$narrowType<{ postingStoppedAt: NotNull }>();
  if (after) query = query.where(sql`(posting_stopped_at, id)`, '<', sql`(${after.at}, ${after.id})`);
  return query.orderBy('postingStoppedAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

export async function clearPostingStop(db: Database, userId: string): Promise<void> {
  await db.updateTable('users').set({ postingStoppedAt: null }).where('id', '=', userId).execute();
}
