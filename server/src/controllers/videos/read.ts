import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { FeedQuery, Video, VideosQuery } from '@eightcount/contract/schemas/videos';
import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import { listVideoDetails } from '../../queries/videos/details';
import { pickBelongingTo, pickFromAll, pickFromFollowed, pickOne, pickSaved } from '../../queries/videos/picks';
import { loadPage } from './pages';
import { presentVideo } from './present';

export async function getVideo(context: Context, viewerId: string, videoId: string): Promise<Video> {
  const rows = await listVideoDetails(context.db, viewerId, pickOne(viewerId, videoId), context.clock.now());
  return presentVideo(context, orNotFound(rows[0]));
}

export function getFeed(context: Context, viewerId: string, query: FeedQuery): Promise<Page<Video>> {
  const pick = query.scope === 'following' ? pickFromFollowed : pickFromAll;
  return loadPage(context, viewerId, query, (page) => pick(page, query.styleIds ?? []));
}

export function listVideos(context: Context, viewerId: string, query: VideosQuery): Promise<Page<Video>> {
  return loadPage(context, viewerId, query, (page) => pickBelongingTo(page, query));
}

export function listSavedVideos(context: Context, viewerId: string, query: PageQuery): Promise<Page<Video>> {
  return loadPage(context, viewerId, query, pickSaved);
}
