import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { ProfileSummary } from '@eightcount/contract/schemas/profiles';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { deleteFollow, insertFollow, listFollowed } from '../../queries/profiles/follows';
import { findProfileSummary } from '../../queries/profiles/summaries';
import { presentProfileSummary } from './present';

export async function follow({ db, clock }: Context, userId: string, targetId: string): Promise<void> {
  const target = orNotFound(await findProfileSummary(db, userId, targetId));
  if (target.id === userId) throw new Refusal('cannot_follow_self');
  await insertFollow(db, { userId, targetId, createdAt: clock.now() });
}

export function unfollow({ db }: Context, userId: string, targetId: string): Promise<void> {
  return deleteFollow(db, userId, targetId);
}

export async function listFollowing(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ProfileSummary>> {
  const rows = await listFollowed(context.db, userId, { after: readCursor(cursor), limit: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => row.followedAt,
    (row) => presentProfileSummary(context, row),
  );
}
