import { sql, type RawBuilder } from 'kysely';
import { notHiddenFrom } from '../community/hidden';

/** For a query on `users`. Without the role, a public class or a video in one's own name makes a teacher. */
export function isVisibleTeacher(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    users.deleted_at is null and users.display_name <> ''
    and (
      'teacher' = any(users.roles)
      or (select true from sessions where teacher_id = users.id and is_public and status = 'scheduled' limit 1)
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
