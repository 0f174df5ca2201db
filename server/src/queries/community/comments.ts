import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import type { NewRow, Row } from '../../core/tables';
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

interface Slice {
  after?: Position;
  limit: number;
}

export function findVisibleComment(db: Database, viewerId: string, id: string): Promise<CommentDetails | undefined> {
  return selectVisible(db, viewerId).where('comments.id', '=', id).executeTakeFirst();
}

export function listVisibleComments(
  db: Database,
  viewerId: string,
  videoId: string,
  { after, limit }: Slice,
): Promise<CommentDetails[]> {
  let query = selectVisible(db, viewerId)
    .where('comments.videoId', '=', videoId)
    .where('comments.parentId', 'is', null);
  if (after) query = query.where(sql`(comments.created_at, comments.id)`, '<', sql`(${after.at}, ${after.id})`);
  return query.orderBy('comments.createdAt', 'desc').orderBy('comments.id', 'desc').limit(limit).execute();
}

export function listVisibleReplies(
  db: Database,
  viewerId: string,
  parentId: string,
  { after, limit }: Slice,
): Promise<CommentDetails[]> {
  let query = selectVisible(db, viewerId).where('comments.parentId', '=', parentId);
  if (after) query = query.where(sql`(comments.created_at, comments.id)`, '>', sql`(${after.at}, ${after.id})`);
  return query.orderBy('comments.createdAt').orderBy('comments.id').limit(limit).execute();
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
