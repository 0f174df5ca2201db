import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { bucketOf } from '../bucketOf';
import { isNewcomer } from '../door/newcomers';
import { bookingCounts, type BookingCounts } from './sessions';
import { isSessionIn, type Span } from './span';

export interface Visitor {
  /** Indexes into `periodStarts`. */
  periods: number[];
  isNew: boolean;
}

/** Each dancer who attended, with the periods that they came in. */
export async function listVisitors(db: Database, span: Span, periodStarts: Date[]): Promise<Visitor[]> {
  const { rows } = await sql<Visitor>`
    select array_agg(distinct ${bucketOf('sessions.startsAt', periodStarts)}) as periods,
      ${isNewcomer(span.studioId, span.from)} as is_new
    from sessions join bookings on bookings.session_id = sessions.id
    where ${isSessionIn(span)} and bookings.status = 'attended'
    group by bookings.user_id
  `.execute(db);
  return rows;
}

export interface ClientLine {
  id: string;
  name: string;
  clientSince: Date;
  /** These three are null without a running pass. */
  passNames: string | null;
  creditsLeft: number | null;
  isUnlimited: boolean | null;
}

export async function listClientLines(db: Database, studioId: string, now: Date): Promise<ClientLine[]> {
  const { rows } = await sql<ClientLine>`
    select users.id, users.display_name as name, studio_clients.created_at as client_since, passes.*
    from studio_clients
    join users on users.id = studio_clients.user_id and users.deleted_at is null
    cross join lateral (
      select string_agg(name, ', ' order by period_end) as pass_names, sum(credits_left)::int as credits_left,
        bool_or(credits_left is null) as is_unlimited
      from subscriptions
      where user_id = users.id and studio_id = studio_clients.studio_id and status <> 'ended' and period_end > ${now}
    ) as passes
    where studio_clients.studio_id = ${studioId}
    order by lower(unaccent(users.display_name)), users.id
  `.execute(db);
  return rows;
}

/** By client. Deleted accounts are counted together, under null. */
export async function countBookingsByClient(db: Database, span: Span): Promise<Map<string | null, BookingCounts>> {
  const { rows } = await sql<BookingCounts & { clientId: string | null }>`
    select users.id as client_id, ${bookingCounts}
    from sessions
    join bookings on bookings.session_id = sessions.id
    left join users on users.id = bookings.user_id and users.deleted_at is null
    where ${isSessionIn(span)}
    group by users.id
  `.execute(db);
  return new Map(rows.map((row) => [row.clientId, row]));
}
