import { sql } from 'kysely';
import type { Database } from '../../core/database';

/** Locks something that has no row of its own, until the transaction ends. */
export async function lockName(db: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
