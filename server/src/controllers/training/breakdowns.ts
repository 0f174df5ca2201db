import type { Breakdown, Breakdowns } from '@eightcount/contract/schemas/training';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { findCounts } from '../../queries/training/counts';
import {
  deletePublishedBreakdown,
  hasPublishedBreakdown,
  insertPublishedBreakdown,
} from '../../queries/training/published';
import { listSections } from '../../queries/training/sections';
import { requireMayPost } from '../community/posting';
import { requireVisibleVideo } from '../videos/access';

async function breakdownBy({ db }: Context, userId: string, videoId: string): Promise<Breakdown> {
  const [sections, counts] = await Promise.all([listSections(db, userId, videoId), findCounts(db, userId, videoId)]);
  return { sections, counts: counts ?? null };
}

export async function getBreakdowns(context: Context, userId: string, videoId: string): Promise<Breakdowns> {
  const { creatorId } = await requireVisibleVideo(context, userId, videoId);
  const isPublished = await hasPublishedBreakdown(context.db, videoId);
  return {
    own: await breakdownBy(context, userId, videoId),
    teacher: isPublished && creatorId !== userId ? await breakdownBy(context, creatorId, videoId) : null,
    isPublished,
  };
}

async function requireOwnVideo(context: Context, userId: string, videoId: string): Promise<void> {
  const { creatorId } = await requireVisibleVideo(context, userId, videoId);
  if (creatorId !== userId) throw new Refusal('forbidden');
}

export async function publishBreakdown(context: Context, userId: string, videoId: string): Promise<void> {
  await requireOwnVideo(context, userId, videoId);
  await requireMayPost(context, userId);
  await insertPublishedBreakdown(context.db, videoId);
}

export async function unpublishBreakdown(context: Context, userId: string, videoId: string): Promise<void> {
  await requireOwnVideo(context, userId, videoId);
  await deletePublishedBreakdown(context.db, videoId);
}
