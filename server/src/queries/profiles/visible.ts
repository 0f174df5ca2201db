import { sql, type RawBuilder } from 'kysely';
import { notHiddenFrom } from '../community/hidden';

/** For a query on `users`. An owner counts as a teacher once they teach in public, or post under their own name. */
export function isVisibleTeacher(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    users.roles && '{teacher,owner}' and users.deleted_at is null and users.display_name <> ''
    and (
      'teacher' = any(users.roles)
      or (select true from sessions where teacher_id = users.id and is_public limit 1)
      or (select true from videos where creator_id = users.id and studio_id is null and status = 'ready' limit 1)
    )
    and ${notHiddenFrom(viewerId, 'users.id')}
  )`;
}

/** For a query on `studios`. */
export function isVisibleStudio(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(studios.closed_at is null and ${notHiddenFrom(viewerId, 'studios.id')})`;
}

/** For a query on `sessions`, whose studio the caller checks too. */
export function isListedSession(viewerId: string, now: Date): RawBuilder<boolean> {
  return sql<boolean>`(
    sessions.is_public and sessions.status = 'scheduled' and sessions.starts_at > ${now}
    and ${notHiddenFrom(viewerId, 'sessions.teacherId')}
  )`;
}
