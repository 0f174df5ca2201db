import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { Person } from '@eightcount/contract/schemas/users';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import { deleteBlock, insertBlock, listBlockedUsers } from '../../queries/community/blocks';
import { findContent, isPersonalProfile } from '../../queries/community/content';
import { enforceRateLimit, type RateLimit } from '../system/rateLimit';
import { presentPerson } from '../users/present';

const RATE_LIMIT: RateLimit = { name: 'blocks', maxHits: 100, windowSec: 60 * 60 };

export async function blockPerson(context: Context, userId: string, personId: string): Promise<void> {
  await enforceRateLimit(context, RATE_LIMIT, userId);
  const profile = await findContent(context.db, personId);
  if (!profile || !isPersonalProfile(profile)) throw new Refusal('not_found');
  if (profile.id === userId) throw new Refusal('own_content');
  await insertBlock(context.db, { userId, blockedId: profile.id, createdAt: context.clock.now() });
}

export function unblockPerson({ db }: Context, userId: string, personId: string): Promise<void> {
  return deleteBlock(db, userId, personId);
}

export async function listBlockedPeople(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  const rows = await listBlockedUsers(context.db, userId, { after: readCursor(cursor), limit: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => row.blockedAt,
    (row) => presentPerson(context, row),
  );
}
