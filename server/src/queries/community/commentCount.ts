import { sql, type RawBuilder } from 'kysely';
import { notHiddenFrom } from './hidden';

/** Comments and replies, for a query on `videos`. */
export const commentCount = sql<number>`(select count(*)::int from comments where comments.video_id = videos.id)`;

/** For a query on `videos`: the comments and replies that the viewer can read. A hidden comment hides its thread. */
export function commentCountFor(viewerId: string): RawBuilder<number> {
  return sql`(
    select count(*)::int from comments left join comments as parent on parent.id = comments.parent_id
    where comments.video_id = videos.id
      and ${notHiddenFrom(viewerId, 'comments.id', 'comments.authorId', 'parent.id', 'parent.authorId')}
  )`;
}
