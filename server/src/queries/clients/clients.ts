import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';
import { pagedBy, type Paging } from '../pagedBy';
import { anyContains } from './matches';

const acceptedGrants = sql`
  pass_grants where pass_grants.studio_id = studio_clients.studio_id and pass_grants.accepted_by = users.id
`;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely derives the row's type from this.
function selectClients(db: Database, studioId: string) {
  return db
    .selectFrom('studioClients')
    .innerJoin('users', 'users.id', 'studioClients.userId')
    .select(['users.id', 'users.displayName', 'users.avatarKey', 'studioClients.createdAt'])
    .select(sql<string | null>`(select pass_grants.email from ${acceptedGrants} limit 1)`.as('typedEmail'))
    .where('studioClients.studioId', '=', studioId)
    .where('users.deletedAt', 'is', null);
}

export type ClientRow = InferResult<ReturnType<typeof selectClients>>[number];

export function findClient(db: Database, studioId: string, userId: string): Promise<ClientRow | undefined> {
  return selectClients(db, studioId).where('studioClients.userId', '=', userId).executeTakeFirst();
}

/** Newest first. Searches names and what the studio typed, but never an account's own address. */
export function searchClients(
  db: Database,
  studioId: string,
  { q, ...paging }: Paging & { q: string },
): Promise<ClientRow[]> {
  let query = selectClients(db, studioId);
  if (q) {
    query = query.where(sql<boolean>`(
      ${anyContains(['users.displayName'], q)}
      or exists (select from ${acceptedGrants} and ${anyContains(['passGrants.clientName', 'passGrants.email'], q)})
    )`);
  }
  return query.$call(pagedBy('studioClients.createdAt', 'studioClients.userId', 'desc', paging)).execute();
}
