import type { NotificationPayload } from '@eightcount/contract/schemas/notifications';
import { sql, type RawBuilder } from 'kysely';
import { notHiddenFrom, type Viewer } from '../community/hidden';
import { isVisibleTo } from '../videos/visible';

export function idInPayload(key: keyof NotificationPayload): RawBuilder<string> {
  return sql<string>`(notifications.payload ->> ${sql.lit(key)})::uuid`;
}

/** For a query on `notifications`. News of a video or a comment shows only while its reader can open that. */
export function isShownTo(readerId: Viewer): RawBuilder<boolean> {
  const [videoId, commentId] = [idInPayload('videoId'), idInPayload('commentId')];
  return sql`(
    (${videoId} is null or (select ${isVisibleTo(readerId)} from videos where id = ${videoId}))
    and (${commentId} is null or (
      select ${notHiddenFrom(readerId, 'comments.id', 'comments.authorId')} from comments where id = ${commentId}
    ))
  )`;
}
