import type { NotNull } from 'kysely';
import type { Database } from '../../core/database';
import { pagedBy, type Paging } from '../pagedBy';
import type { UserRow } from '../users/users';

export function listStoppedUsers(db: Database, paging: Paging): Promise<(UserRow & { postingStoppedAt: Date })[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('postingStoppedAt', 'is not', null)
    .$narrowType<{ postingStoppedAt: NotNull }>()
    .$call(pagedBy('postingStoppedAt', 'id', 'desc', paging))
    .execute();
}

export async function clearPostingStop(db: Database, userId: string): Promise<void> {
  await db.updateTable('users').set({ postingStoppedAt: null }).where('id', '=', userId).execute();
}
