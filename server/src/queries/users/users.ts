import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges } from '../../core/tables';

export type UserRow = Row<'users'>;

export function getUser(db: Database, id: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function lockUser(db: Database, id: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
}

export function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Locks the account, so that a sign-in either ends before its deletion begins or makes a new one after it. */
export async function findOrInsertUser(db: Database, user: NewRow<'users'> & { email: string }): Promise<UserRow> {
  const known = await db.selectFrom('users').selectAll().where('email', '=', user.email).forShare().executeTakeFirst();
  return known ?? db.insertInto('users').values(user).returningAll().executeTakeFirstOrThrow();
}

export function updateUser(db: Database, id: string, changes: RowChanges<'users'>): Promise<UserRow> {
  return db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}
