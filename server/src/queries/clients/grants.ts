import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';
import type { Row, RowChanges } from '../../core/tables';
import { anyOf } from '../anyOf';
import { pagedBy, type Paging } from '../pagedBy';
import { STUDIO_COLUMNS } from '../plans/details';
import { anyContains } from './matches';

export type GrantRow = Row<'passGrants'>;
export type TypedGrant = Omit<GrantRow, 'studioId' | 'acceptedBy' | 'isDeclined' | 'createdAt'>;

/** One statement with three parameters, however many grants there are. */
export async function insertGrants(db: Database, studioId: string, grants: TypedGrant[], now: Date): Promise<void> {
  await sql`
    insert into pass_grants
      (studio_id, created_at, id, email, client_name, kind, name, credits, period_end, note, is_imported)
    select ${studioId}::uuid, ${now}::timestamptz, typed.*
    from json_to_recordset(${JSON.stringify(grants)}) as typed (
      id uuid, email text, "clientName" text, kind text, name text, credits int, "periodEnd" timestamptz, note text,
      "isImported" boolean
    )
  `.execute(db);
}

export function listAccountsAt(db: Database, emails: string[]): Promise<{ id: string }[]> {
  return db.selectFrom('users').select('id').where('email', '=', anyOf(emails)).execute();
}

/** The addresses that an import has given a pass, whether or not it was accepted. */
export async function listImportedEmails(db: Database, studioId: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom('passGrants')
    .select('email')
    .where('studioId', '=', studioId)
    .where('isImported', '=', true)
    .execute();
  return new Set(rows.map((row) => row.email));
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely derives the row's type from this.
function selectWaiting(db: Database, paging: Paging) {
  return db
    .selectFrom('passGrants')
    .innerJoin('studios', 'studios.id', 'passGrants.studioId')
    .selectAll('passGrants')
    .select(STUDIO_COLUMNS)
    .where('passGrants.acceptedBy', 'is', null)
    .$call(pagedBy('passGrants.createdAt', 'passGrants.id', 'desc', paging));
}

export type GrantDetails = InferResult<ReturnType<typeof selectWaiting>>[number];

/** Declined ones too: if they vanished, the studio would know that someone signed in with the address. */
export function searchWaitingGrants(
  db: Database,
  studioId: string,
  { q, ...paging }: Paging & { q: string },
): Promise<GrantDetails[]> {
  const query = selectWaiting(db, paging).where('passGrants.studioId', '=', studioId);
  return (q ? query.where(anyContains(['passGrants.clientName', 'passGrants.email'], q)) : query).execute();
}

export function listGrantsOfferedTo(
  db: Database,
  userId: string,
  { now, ...paging }: Paging & { now: Date },
): Promise<GrantDetails[]> {
  return selectWaiting(db, paging)
    .where('passGrants.email', '=', db.selectFrom('users').select('email').where('id', '=', userId))
    .where('passGrants.isDeclined', '=', false)
    .where('passGrants.periodEnd', '>', now)
    .execute();
}

export function lockGrant(db: Database, id: string): Promise<GrantRow | undefined> {
  return db.selectFrom('passGrants').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function updateGrant(db: Database, id: string, changes: RowChanges<'passGrants'>): Promise<void> {
  await db.updateTable('passGrants').set(changes).where('id', '=', id).execute();
}

export function deleteWaitingGrant(db: Database, studioId: string, id: string): Promise<GrantRow | undefined> {
  return db
    .deleteFrom('passGrants')
    .where('id', '=', id)
    .where('studioId', '=', studioId)
    .where('acceptedBy', 'is', null)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteGrants(db: Database, of: { studioId: string } | { email: string }): Promise<void> {
  await db
    .deleteFrom('passGrants')
    .where((where) => where.and(of))
    .execute();
}
