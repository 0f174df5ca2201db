import type { Database } from '../../core/database';
import { pagedBy, type Paging } from '../pagedBy';
import type { EntryRow } from './entries';

/** Newest first. */
export function listEntries(
  db: Database,
  userId: string,
  paging: Paging,
): Promise<(EntryRow & { title: string | null; studioName: string | null })[]> {
  return db
    .selectFrom('progressEntries as entries')
    .leftJoin('sessions', 'sessions.id', 'entries.sessionId')
    .leftJoin('studios', 'studios.id', 'sessions.studioId')
    .selectAll('entries')
    .select(['sessions.title', 'studios.name as studioName'])
    .where('entries.userId', '=', userId)
    .$call(pagedBy('entries.at', 'entries.id', 'desc', paging))
    .execute();
}
