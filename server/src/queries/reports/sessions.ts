import { TICKET_STATUSES } from '@eightcount/contract/rules/spots';
import type { Turnout } from '@eightcount/contract/schemas/reports';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { literals } from '../anyOf';
import { isSessionIn, type Span } from './span';

export type BookingCounts = Pick<Turnout, 'tickets' | 'attended' | 'noShows' | 'lateCancellations'>;

/** The columns of `BookingCounts`, over `bookings`. Every report counts by these. */
export const bookingCounts = sql`
  count(*) filter (where bookings.status in (${sql.join(literals(TICKET_STATUSES))}))::int as tickets,
  count(*) filter (where bookings.status = 'attended')::int as attended,
  count(*) filter (where bookings.status = 'no_show')::int as no_shows,
  count(*) filter (where bookings.is_late_cancellation)::int as late_cancellations
`;

export interface HeldSession extends Omit<Turnout, 'sessions'> {
  title: string;
  startsAt: Date;
  durationMin: number;
  teacherName: string | null;
  roomName: string | null;
}

/** The sessions that weren't cancelled, oldest first. */
export async function listHeldSessions(db: Database, span: Span): Promise<HeldSession[]> {
  const { rows } = await sql<HeldSession>`
    select sessions.title, sessions.starts_at, sessions.duration_min, sessions.capacity,
      teachers.display_name as teacher_name, rooms.name as room_name, counts.*
    from sessions
    left join users as teachers on teachers.id = sessions.teacher_id and teachers.deleted_at is null
    left join rooms on rooms.id = sessions.room_id
    cross join lateral (
      select ${bookingCounts}, count(distinct user_id) filter (where waitlisted_at is not null)::int as waitlisted
      from bookings where bookings.session_id = sessions.id
    ) as counts
    where ${isSessionIn(span)}
    order by sessions.starts_at, sessions.id
  `.execute(db);
  return rows;
}
