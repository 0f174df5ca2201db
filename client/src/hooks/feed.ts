import type { Page } from '@eightcount/contract/schemas/common';
import type { StyleId } from '@eightcount/contract/schemas/styles';
import type { FeedScope, Video } from '@eightcount/contract/schemas/videos';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { failureCode } from '../core/failure';
import { authorOf } from '../core/videoFacts';
import { videoService } from '../services/videos';
import { hide } from '../stores/hidden';
import { keyOf, usePagedData, type PagedData } from './serverData';
import { useMe } from './users';

const queryKey = keyOf(videoService.feed);
const PAGE_SIZE = 10;

// After so long, people expect new videos. Much later the signed links would run out.
const START_AFRESH_MS = 60 * 60 * 1000;

export interface FeedFilter {
  scope: FeedScope;
  styleIds: StyleId[];
  setScope(scope: FeedScope): void;
  setStyleIds(styleIds: StyleId[]): void;
}

/** All starts with the user's favourite styles. Following starts with every style, since they chose its people. */
export function useFeedFilter(): FeedFilter {
  const client = useQueryClient();
  const { favStyles } = useMe();
  const [scope, setScope] = useState<FeedScope>('all');
  const [chosen, setChosen] = useState<Partial<Record<FeedScope, StyleId[]>>>({ following: [] });
  const forgetOtherFeeds = (): void => client.removeQueries({ queryKey, type: 'inactive' });

  return {
    scope,
    styleIds: chosen[scope] ?? favStyles,
    setScope(next) {
      forgetOtherFeeds();
      setScope(next);
    },
    setStyleIds(styleIds) {
      forgetOtherFeeds();
      setChosen({ ...chosen, [scope]: styleIds });
    },
  };
}

/** Changes videos in place. Those that come out equal stay the same objects, so their cards aren't redrawn. */
export function patchFeed(client: QueryClient, patch: (video: Video) => Video): void {
  client.setQueriesData<InfiniteData<Page<Video>>>(
    { queryKey },
    (feed) => feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, items: page.items.map(patch) })) },
  );
}

export function showFollowInFeed(client: QueryClient, authorId: string, isFollowing: boolean): void {
  patchFeed(client, (video) => (authorOf(video).id === authorId ? { ...video, isFollowing } : video));
}

/** Makes the feed start afresh when it is next shown. */
export function markFeedOutdated(client: QueryClient, scope: FeedScope): void {
  void client.invalidateQueries({ queryKey: keyOf(videoService.feed, { query: { scope } }), refetchType: 'none' });
}

/** A fresh video also has news for the others that share its class. */
function withNewsFrom(fresh: Video, video: Video): Video {
  if (video.id === fresh.id) return fresh;

  const session = fresh.offer?.session;
  const offer = session && video.offer?.session.id === session.id ? { ...video.offer, session } : video.offer;
  return { ...video, offer };
}

export interface Feed {
  /** Changes with the filter and with each restart. */
  key: string;
  pages: PagedData<Video>;
  /** Starts again from the newest video. */
  restart(): Promise<void>;
  /** For a return to the feed: brings the current video up to date, and keeps the place. */
  catchUp(current: Video | undefined): Promise<unknown>;
}

export function useFeed({ scope, styleIds }: FeedFilter): Feed {
  const client = useQueryClient();
  const query = { scope, styleIds: styleIds.join(','), limit: PAGE_SIZE };
  const pages = usePagedData(videoService.feed, { query }, { isSteady: true });
  const { isStale, dataUpdatedAt, refetch } = pages;
  const [restarts, setRestarts] = useState(0);

  function restart(): Promise<void> {
    setRestarts((count) => count + 1);
    return client.resetQueries({ queryKey });
  }

  function catchUp(current: Video | undefined): Promise<unknown> {
    if (!current) return refetch({ cancelRefetch: false });
    if (isStale || Date.now() - dataUpdatedAt > START_AFRESH_MS) return restart();

    return videoService.get({ params: { id: current.id } }).then(
      (fresh) => patchFeed(client, (video) => withNewsFrom(fresh, video)),
      (error) => failureCode(error) === 'not_found' && hide(current.id),
    );
  }

  return { key: `${scope} ${query.styleIds} ${restarts}`, pages, restart, catchUp };
}
