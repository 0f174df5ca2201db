import { SPOT_TAKING_STATUSES } from '@eightcount/contract/rules/spots';
import { sql, type KyselyPlugin, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { Row, Tables } from '../../core/tables';
import { anyOf, literals } from '../anyOf';

/** A session with all that a reply shows of it. */
export interface SessionDetails
  extends
    Omit<Row<'sessions'>, 'cell' | 'createdAt'>,
    Pick<Row<'studios'>, 'address' | 'lat' | 'lng' | 'timezone' | 'cancelWindowHours'> {
  studioName: string;
  studioPictureKey: string | null;
  teacherName: string | null;
  teacherAvatarKey: string | null;
  roomName: string | null;
  spotsTaken: number;
}

export type SessionJson = Omit<SessionDetails, 'startsAt' | 'endsAt'> & { startsAt: string; endsAt: string };

/** For a query that has `sessions` in it. Spots are always counted, never stored. */
export const spotsTaken = sql<number>`(
  select count(*)::int from bookings as taken
  where taken.session_id = sessions.id and taken.status in (${sql.join(literals(SPOT_TAKING_STATUSES))})
)`;

const sessionJsonWith = (spots: RawBuilder<number | null>): RawBuilder<SessionJson> => sql`(
  select to_json(details) from (
    select sessions.id, sessions.title, sessions.level, sessions.kind, sessions.capacity, sessions.currency,
      sessions.status, sessions.studio_id as "studioId", sessions.teacher_id as "teacherId",
      sessions.room_id as "roomId", sessions.repeat_rule_id as "repeatRuleId", sessions.series_week as "seriesWeek",
      sessions.style_id as "styleId", sessions.starts_at as "startsAt", sessions.ends_at as "endsAt",
      sessions.duration_min as "durationMin", sessions.price_cents as "priceCents", sessions.is_public as "isPublic",
      sessions.is_moved as "isMoved", ${spots} as "spotsTaken",
      studios.name as "studioName", studios.picture_key as "studioPictureKey", studios.address, studios.lat,
      studios.lng, studios.timezone, studios.cancel_window_hours as "cancelWindowHours",
      teachers.display_name as "teacherName", teachers.avatar_key as "teacherAvatarKey", rooms.name as "roomName"
    from studios
    left join users as teachers on teachers.id = sessions.teacher_id
    left join rooms on rooms.id = sessions.room_id
    where studios.id = sessions.studio_id
  ) as details
)`;

/**
 * For a query that has `sessions` in it. As one value, a session can ride along with a booking or a video, and it is
 * read much quicker than thirty columns are.
 */
export const sessionJson = sessionJsonWith(spotsTaken);

export function readSession(json: SessionJson): SessionDetails {
  return Object.assign(json, { startsAt: new Date(json.startsAt), endsAt: new Date(json.endsAt) });
}

const readingSessions: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({
    ...result,
    rows: result.rows.map((row) => ({ ...readSession(row.session as SessionJson) })),
  }),
};

/** Callers add their own conditions on `sessions` and `studios`. */
export function selectSessionDetails(db: Database): SelectQueryBuilder<Tables, 'sessions' | 'studios', SessionDetails> {
  return db
    .selectFrom('sessions')
    .innerJoin('studios', 'studios.id', 'sessions.studioId')
    .select(sessionJson.as('session'))
    .withPlugin(readingSessions)
    .$castTo<SessionDetails>();
}

export async function findSessionDetails(db: Database, id: string): Promise<SessionDetails | undefined> {
  const { rows } = await sql<{
    json: SessionJson;
  }>`select ${sessionJson} as json from sessions where id = ${id}`.execute(db);
  return rows[0] && readSession(rows[0].json);
}

/** By start time. */
export function listSessionDetails(db: Database, ids: string[]): Promise<SessionDetails[]> {
  return selectSessionDetails(db)
    .where('sessions.id', '=', anyOf(ids))
    .orderBy('sessions.startsAt')
    .orderBy('sessions.id')
    .execute();
}

/** A statement that waited for the lock would still count the bookings from before its wait, so this gives no count. */
export type UncountedSession = Omit<SessionDetails, 'spotsTaken'>;

export async function lockSessionDetails(db: Database, id: string): Promise<UncountedSession | undefined> {
  const { rows } = await sql<{ json: SessionJson }>`
    select ${sessionJsonWith(sql`null`)} as json from sessions where id = ${id} for no key update
  `.execute(db);
  return rows[0] && readSession(rows[0].json);
}
