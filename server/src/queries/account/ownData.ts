import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { UserRow } from '../users/users';
import { USER_REFERENCES } from './references';

type RowsByName = Record<string, unknown[]>;

export async function readOwnRows(db: Database, userId: string): Promise<RowsByName> {
  const rowsByTable: RowsByName = {};
  for (const { table, column } of USER_REFERENCES.filter(({ isExported }) => isExported)) {
    const { rows } = await sql`select * from ${sql.table(table)} where ${sql.ref(column)} = ${userId}`.execute(db);
    rowsByTable[table] = rows;
  }
  return rowsByTable;
}

/** What belongs to a person by way of their address, passes, payments, videos or studios. */
export async function readRelatedRows(db: Database, { id, email }: UserRow): Promise<RowsByName> {
  const studioIds = db.selectFrom('studios').select('id').where('ownerId', '=', id);
  const passIds = db.selectFrom('subscriptions').select('id').where('userId', '=', id);
  const paymentIds = db.selectFrom('payments').select('id').where('userId', '=', id);
  const sessionIds = db
    .selectFrom('bookings')
    .select('sessionId as id')
    .where('userId', '=', id)
    .union(db.selectFrom('sessions').select('id').where('teacherId', '=', id))
    .union(db.selectFrom('sessions').select('id').where('studioId', 'in', studioIds));

  return {
    creditChanges: await db.selectFrom('creditChanges').selectAll().where('subscriptionId', 'in', passIds).execute(),
    refunds: await db.selectFrom('refunds').selectAll().where('paymentId', 'in', paymentIds).execute(),
    passGrants: await db.selectFrom('passGrants').selectAll().where('email', '=', email).execute(),
    invitations: await db.selectFrom('studioTeachers').selectAll().where('email', '=', email).execute(),
    rooms: await db.selectFrom('rooms').selectAll().where('studioId', 'in', studioIds).execute(),
    plans: await db.selectFrom('plans').selectAll().where('studioId', 'in', studioIds).execute(),
    closures: await db.selectFrom('closures').selectAll().where('studioId', 'in', studioIds).execute(),
    sessions: await db
      .selectFrom('sessions')
      .innerJoin('studios', 'studios.id', 'sessions.studioId')
      .selectAll('sessions')
      .select('studios.name as studioName')
      .where('sessions.id', 'in', sessionIds)
      .execute(),
    messagesToAttendees: await db
      .selectFrom('notifications')
      .select(['createdAt', sql`payload ->> 'sessionId'`.as('sessionId'), sql`payload ->> 'note'`.as('note')])
      .distinct()
      .where('authorId', '=', id)
      .where(sql<boolean>`payload ? 'note'`)
      .execute(),
    signIns: await db
      .selectFrom('tokens')
      .leftJoin('pushDevices', 'pushDevices.tokenId', 'tokens.id')
      .select(['createdAt', sql<boolean>`device_token is not null`.as('getsPush')])
      .where('userId', '=', id)
      .execute(),
  };
}

export async function listOwnFileKeys(db: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ key: string | null }>`
    select avatar_key as key from users where id = ${userId}
    union all select picture_key from studios where owner_id = ${userId}
    union all select unnest(array[storage_key, thumb_key]) from videos where creator_id = ${userId}
  `.execute(db);
  return rows.flatMap(({ key }) => key ?? []);
}
