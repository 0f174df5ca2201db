import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import { anyOf } from '../anyOf';
import { pagedBy, type Paging } from '../pagedBy';

export type VisitRow = Pick<Row<'bookings'>, 'id' | 'sessionId' | 'status' | 'payMethod'> &
  Pick<Row<'sessions'>, 'title' | 'startsAt'> & { timezone: string };

export interface VisitCount {
  userId: string;
  visitCount: number;
  lastVisitAt: Date;
}

/** Has no row for someone who never attended. */
export function countVisits(db: Database, studioId: string, userIds: string[]): Promise<VisitCount[]> {
  return db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .select(['bookings.userId', sql<number>`count(*)::int`.as('visitCount')])
    .select(({ fn }) => fn.max('sessions.startsAt').as('lastVisitAt'))
    .where('bookings.userId', '=', anyOf(userIds))
    .where('bookings.status', '=', 'attended')
    .where('sessions.studioId', '=', studioId)
    .groupBy('bookings.userId')
    .execute();
}

/** Latest first. */
export function listBookingsAt(db: Database, studioId: string, userId: string, paging: Paging): Promise<VisitRow[]> {
  return db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('studios', 'studios.id', 'sessions.studioId')
    .select(['bookings.id', 'bookings.sessionId', 'bookings.status', 'bookings.payMethod'])
    .select(['sessions.title', 'sessions.startsAt', 'studios.timezone'])
    .where('bookings.userId', '=', userId)
    .where('sessions.studioId', '=', studioId)
    .$call(pagedBy('sessions.startsAt', 'bookings.id', 'desc', paging))
    .execute();
}
