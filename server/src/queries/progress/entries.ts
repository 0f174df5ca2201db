import type { NoteFields } from '@eightcount/contract/schemas/progress';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, Row } from '../../core/tables';

export type EntryRow = Row<'progressEntries'>;

export async function insertEntryOnce(db: Database, entry: NewRow<'progressEntries'>): Promise<void> {
  await db
    .insertInto('progressEntries')
    .values(entry)
    .onConflict((on) => on.doNothing())
    .execute();
}

/** Takes a class out of one dancer's progress, or out of everyone's. */
export async function deleteClassEntries(db: Database, sessionId: string, onlyUserId?: string): Promise<void> {
  const ofClass = db
    .deleteFrom('progressEntries')
    .where('sessionId', '=', sessionId)
    .where('type', '=', sql.lit('class'));
  await (onlyUserId ? ofClass.where('userId', '=', onlyUserId) : ofClass).execute();
}

export function insertNote(db: Database, userId: string, fields: NoteFields, at: Date): Promise<EntryRow> {
  return db
    .insertInto('progressEntries')
    .values({ ...fields, userId, type: 'note', seconds: 0, at })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateNote(
  db: Database,
  userId: string,
  id: string,
  fields: NoteFields,
): Promise<EntryRow | undefined> {
  return db
    .updateTable('progressEntries')
    .set(fields)
    .where((eb) => eb.and({ id, userId, type: 'note' }))
    .returningAll()
    .executeTakeFirst();
}

export function deleteNote(db: Database, userId: string, id: string): Promise<{ id: string } | undefined> {
  return db
    .deleteFrom('progressEntries')
    .where((eb) => eb.and({ id, userId, type: 'note' }))
    .returning('id')
    .executeTakeFirst();
}
