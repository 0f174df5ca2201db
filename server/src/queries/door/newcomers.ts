import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * For a query that has `bookings` in it: whether the dancer attended nothing at the studio before that time.
 * A client whom the studio imported came before it kept its records here, and so isn't new.
 */
export function isNewcomer(
  studioId: string | Expression<unknown>,
  before: Date | Expression<unknown>,
): RawBuilder<boolean> {
  return sql<boolean>`(
    not exists (
      select from bookings as visit
      join sessions as visited on visited.id = visit.session_id
      where visit.user_id = bookings.user_id and visit.status = 'attended'
        and visited.studio_id = ${studioId} and visited.starts_at < ${before}
    )
    and not exists (
      select from pass_grants
      where pass_grants.studio_id = ${studioId} and accepted_by = bookings.user_id and is_imported
    )
  )`;
}
