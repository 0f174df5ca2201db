import { sql, type RawBuilder } from 'kysely';
import { notHiddenFrom } from './hidden';

/**
 * For a query on `videos`: the comments and replies that the viewer can read. A hidden comment hides its thread.
 * The limit keeps PostgreSQL from answering the join by reading every comment there is.
 */
export function commentCountFor(viewerId: string): RawBuilder<number> {
  return sql`(
    select count(*)::int from comments as counted
    left join lateral (select author_id from comments where id = counted.parent_id limit 1) as parent on true
    where counted.video_id = videos.id
      and ${notHiddenFrom(viewerId, 'counted.id', 'counted.authorId', 'counted.parentId', 'parent.authorId')}
  )`;
}
