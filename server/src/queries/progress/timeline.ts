import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import type { EntryRow } from './entries';

/** Newest first. */
export function listEntries(
  db: Database,
  userId: string,
  { after, limit }: { after?: Position; limit: number },
): Promise<(EntryRow & { title: string | null; studioName: string | null })[]> {
  let query = db
    .selectFrom('progressEntries as entries')
    .leftJoin('sessions', 'sessions.id', 'entries.sessionId')
    .leftJoin('studios', 'studios.id', 'sessions.studioId')
    .selectAll('entries')
    .select(['sessions.title', 'studios.name as studioName'])
    .where('entries.userId', '=', userId);
  if (after) query = query.where(sql<boolean>`(entries.at, entries.id) < (${after.at}, ${after.id})`);
  return query.orderBy('entries.at', 'desc').orderBy('entries.id', 'desc').limit(limit).execute();
}
