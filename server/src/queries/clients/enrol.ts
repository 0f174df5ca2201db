import type { InsertQueryBuilder, InsertResult } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, Tables } from '../../core/tables';

/** Makes someone a client of a studio, unless they are one. Execute it, or put it in a booking's `with`. */
export function enrolClient(
  db: Database,
  client: NewRow<'studioClients'>,
): InsertQueryBuilder<Tables, 'studioClients', InsertResult> {
  return db
    .insertInto('studioClients')
    .values(client)
    .onConflict((on) => on.doNothing());
}
