import { MAX_DURATION_MIN } from '@eightcount/contract/schemas/sessions';
import { subMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import { selectSessionDetails, type SessionDetails } from './details';

interface Paging {
  after?: Position;
  limit: number;
}

function pageByStart(
  query: ReturnType<typeof selectSessionDetails>,
  direction: 'asc' | 'desc',
  { after, limit }: Paging,
): Promise<SessionDetails[]> {
  const rest = after
    ? query.where(
        sql`(sessions.starts_at, sessions.id)`,
        direction === 'asc' ? '>' : '<',
        sql`(${after.at}, ${after.id})`,
      )
    : query;
  return rest.orderBy('sessions.startsAt', direction).orderBy('sessions.id', direction).limit(limit).execute();
}

export function listSessionsBetween(
  db: Database,
  studioId: string,
  { from, to }: { from: Date; to: Date },
  paging: Paging,
): Promise<SessionDetails[]> {
  const query = selectSessionDetails(db)
    .where('sessions.studioId', '=', studioId)
    .where('sessions.startsAt', '>=', from)
    .where('sessions.startsAt', '<', to);
  return pageByStart(query, 'asc', paging);
}

/** Only at studios that the teacher still belongs to. A session is upcoming until it ends. */
export function listSessionsTaughtBy(
  db: Database,
  teacherId: string,
  { isUpcoming, now }: { isUpcoming: boolean; now: Date },
  paging: Paging,
): Promise<SessionDetails[]> {
  const theirStudios = db.selectFrom('studioTeachers').select('studioId').where('teacherId', '=', teacherId);
  const taught = selectSessionDetails(db)
    .where('sessions.teacherId', '=', teacherId)
    .where((eb) => eb('studios.ownerId', '=', teacherId).or('studios.id', 'in', theirStudios));

  // The end decides, and the bound on the start lets the index serve.
  const upcoming = taught
    .where('sessions.endsAt', '>', now)
    .where('sessions.startsAt', '>', subMinutes(now, MAX_DURATION_MIN));
  const past = taught.where('sessions.endsAt', '<=', now).where('sessions.startsAt', '<', now);
  return isUpcoming ? pageByStart(upcoming, 'asc', paging) : pageByStart(past, 'desc', paging);
}
