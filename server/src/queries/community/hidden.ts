import { sql, type RawBuilder } from 'kysely';

/** A user's id, or the column that holds it. */
export type Viewer = string | RawBuilder<string>;

/**
 * A condition that leaves out a row when one of its columns, such as `videos.id` or `videos.creatorId`, names something
 * that the viewer reported, or a person blocked either way. The list is read once a statement, and no join is added
 * that could lead PostgreSQL away from the index that orders the page.
 */
export function notHiddenFrom(viewerId: Viewer, ...idColumns: string[]): RawBuilder<boolean> {
  return sql<boolean>`(not (array[${sql.join(idColumns.map((column) => sql.ref(column)))}] && array(
    select target_id from content_reports where reporter_id = ${viewerId}
    union all select blocked_id from blocks where user_id = ${viewerId}
    union all select user_id from blocks where blocked_id = ${viewerId}
  )))`;
}
