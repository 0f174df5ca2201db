import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, Row } from '../../core/tables';
import { isShownTo } from './shown';

type Inserted = Pick<Row<'notifications'>, 'id' | 'userId' | 'kind' | 'readAt'>;

/** Leaves out deleted accounts. The rows travel as one parameter, since a statement takes only 65,535. */
export async function insertNotifications(db: Database, notifications: NewRow<'notifications'>[]): Promise<Inserted[]> {
  const { rows } = await sql<Inserted>`
    insert into notifications (user_id, author_id, kind, payload, read_at, created_at)
    select * from jsonb_to_recordset(${JSON.stringify(notifications)}) as given (
      "userId" uuid, "authorId" uuid, kind text, payload jsonb, "readAt" timestamptz, "createdAt" timestamptz
    )
    where (select deleted_at from users where id = given."userId") is null
    returning id, user_id, kind, read_at
  `.execute(db);
  return rows;
}

export function countUnread(db: Database, userId: string): Promise<{ count: number }> {
  return db
    .selectFrom('notifications')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where(isShownTo(userId))
    .executeTakeFirstOrThrow();
}

export async function setReadAt(db: Database, userId: string, readAt: Date, onlyId?: string): Promise<void> {
  const unread = db
    .updateTable('notifications')
    .set({ readAt })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  await (onlyId ? unread.where('id', '=', onlyId) : unread).execute();
}
