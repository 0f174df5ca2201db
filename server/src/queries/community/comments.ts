import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, Row } from '../../core/tables';
import { pagedBy, type Paging } from '../pagedBy';
import { notHiddenFrom } from './hidden';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row from the query.
function selectVisible(db: Database, viewerId: string) {
  return db
    .selectFrom('comments')
    .innerJoin('users as author', 'author.id', 'comments.authorId')
    .innerJoin('videos', 'videos.id', 'comments.videoId')
    .selectAll('comments')
    .select(['author.displayName', 'author.avatarKey', 'videos.creatorId'])
    .select(({ selectFrom }) => {
      const replies = selectFrom('comments as reply')
        .whereRef('reply.parentId', '=', 'comments.id')
        .where(notHiddenFrom(viewerId, 'reply.id', 'reply.authorId'));
      const isAnyByCreator = sql<boolean>`coalesce(bool_or(reply.author_id = videos.creator_id), false)`;
      return [
        replies
          .select(sql<number>`count(*)::int`.as('count'))
          .$asScalar()
          .$notNull()
          .as('replyCount'),
        replies.select(isAnyByCreator.as('found')).$asScalar().$notNull().as('hasCreatorReply'),
      ];
    })
    .where('author.deletedAt', 'is', null)
    .where(notHiddenFrom(viewerId, 'comments.id', 'comments.authorId'));
}

export type CommentDetails = InferResult<ReturnType<typeof selectVisible>>[number];

export function findVisibleComment(db: Database, viewerId: string, id: string): Promise<CommentDetails | undefined> {
  return selectVisible(db, viewerId).where('comments.id', '=', id).executeTakeFirst();
}

export function listVisibleComments(
  db: Database,
  viewerId: string,
  videoId: string,
  paging: Paging,
): Promise<CommentDetails[]> {
  return selectVisible(db, viewerId)
    .where('comments.videoId', '=', videoId)
    .where('comments.parentId', 'is', null)
    .$call(pagedBy('comments.createdAt', 'comments.id', 'desc', paging))
    .execute();
}

export function listVisibleReplies(
  db: Database,
  viewerId: string,
  parentId: string,
  paging: Paging,
): Promise<CommentDetails[]> {
  return selectVisible(db, viewerId)
    .where('comments.parentId', '=', parentId)
    .$call(pagedBy('comments.createdAt', 'comments.id', 'asc', paging))
    .execute();
}

/** Keeps a comment from being deleted until the transaction ends. */
export async function holdComment(db: Database, id: string): Promise<void> {
  await db.selectFrom('comments').select('id').where('id', '=', id).forKeyShare().execute();
}

/** Gives nothing if the id is taken. */
export function insertComment(db: Database, comment: NewRow<'comments'>): Promise<Row<'comments'> | undefined> {
  return db
    .insertInto('comments')
    .values(comment)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function deleteComment(db: Database, id: string): Promise<void> {
  await db.deleteFrom('comments').where('id', '=', id).execute();
}
