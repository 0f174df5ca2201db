import { sql } from 'kysely';
import type { Database } from '../../core/database';

/**
 * Lets one worker at a time encode a video, and throws for any other. The lock belongs to a connection and needs no
 * open transaction, so it lasts however long the encoding takes, and ends the moment that its worker dies.
 */
export function withEncodingLock(db: Database, videoId: string, work: (db: Database) => Promise<void>): Promise<void> {
  const key = sql`hashtextextended(${`encode:${videoId}`}, 0)`;

  return db.connection().execute(async (connection) => {
    const { rows } = await sql<{ won: boolean }>`select pg_try_advisory_lock(${key}) as won`.execute(connection);
    if (!rows[0]?.won) throw new Error('Another worker is encoding this video');

    try {
      await work(connection);
    } finally {
      await sql`select pg_advisory_unlock(${key})`.execute(connection);
    }
  });
}
