import { MAX_DURATION_MIN } from '@eightcount/contract/schemas/sessions';
import { subMinutes } from 'date-fns';
import type { Database } from '../../core/database';
import { pagedBy, type Paging } from '../pagedBy';
import { selectSessionDetails, type SessionDetails } from './details';

export function listSessionsBetween(
  db: Database,
  studioId: string,
  { from, to }: { from: Date; to: Date },
  paging: Paging,
): Promise<SessionDetails[]> {
  return selectSessionDetails(db)
    .where('sessions.studioId', '=', studioId)
    .where('sessions.startsAt', '>=', from)
    .where('sessions.startsAt', '<', to)
    .$call(pagedBy('sessions.startsAt', 'sessions.id', 'asc', paging))
    .execute();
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
  return (isUpcoming ? upcoming : past)
    .$call(pagedBy('sessions.startsAt', 'sessions.id', isUpcoming ? 'asc' : 'desc', paging))
    .execute();
}
