import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { CreditEntry, Subscription, SubscriptionsQuery } from '@eightcount/contract/schemas/plans';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import { listCreditChanges } from '../../queries/plans/credits';
import { findPassDetails, listPassesOf, type PassDetails } from '../../queries/plans/details';
import { presentSubscription } from './present';

export async function pageOfPasses<Item>(
  { db }: Context,
  userId: string,
  { studioId, when, cursor, limit }: SubscriptionsQuery,
  present: (pass: PassDetails) => Item,
): Promise<Page<Item>> {
  const hasEnded = when === 'ended';
  const passes = await listPassesOf(db, userId, { studioId, hasEnded, after: readCursor(cursor), limit: limit + 1 });
  return toPage(passes, limit, (pass) => pass.createdAt, present);
}

export async function pageOfCredits(
  { db }: Context,
  passId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CreditEntry>> {
  const changes = await listCreditChanges(db, passId, { after: readCursor(cursor), limit: limit + 1 });
  return toPage(
    changes,
    limit,
    (change) => change.createdAt,
    (change) => ({ ...change, createdAt: change.createdAt.toISOString() }),
  );
}

export async function getOwnPass(context: Context, userId: string, passId: string): Promise<Subscription> {
  const pass = await findPassDetails(context.db, passId);
  if (pass?.userId !== userId) throw new Refusal('not_found');
  return presentSubscription(context, pass);
}

export function listOwnPasses(
  context: Context,
  userId: string,
  query: SubscriptionsQuery,
): Promise<Page<Subscription>> {
  return pageOfPasses(context, userId, query, (pass) => presentSubscription(context, pass));
}

export async function listOwnCredits(
  context: Context,
  userId: string,
  passId: string,
  query: PageQuery,
): Promise<Page<CreditEntry>> {
  const pass = await getOwnPass(context, userId, passId);
  return pageOfCredits(context, pass.id, query);
}
