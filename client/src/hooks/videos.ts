import type { Session } from '@eightcount/contract/schemas/sessions';
import type {
  LinkableSessionsQuery,
  OwnVideo,
  Video,
  VideoChanges,
  VideosQuery,
} from '@eightcount/contract/schemas/videos';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { isPassing } from '../core/failure';
import { videoService } from '../services/videos';
import { useDownloads } from '../stores/downloads';
import { hide } from '../stores/hidden';
import { useDownload } from './downloads';
import { patchFeed } from './feed';
import { useChange, useData, usePagedData, type Change, type Data, type PagedData } from './serverData';

const POLL_MS = 2000;

/** `uri` and `posterUrl` are files on the phone if the video is downloaded. */
export interface PlayableVideo extends Video {
  uri: string | null;
  posterUrl: string | null;
}

type LoadedVideo = Pick<Data<Video>, 'error' | 'refetch'> & { data: PlayableVideo | undefined };

/** One video. A downloaded one opens at once, and without a connection. */
export function useVideo(id: string): LoadedVideo {
  const { data, error, refetch } = useData(videoService.get, { params: { id } });
  const kept = useDownloads((state) => state.videos.find((video) => video.id === id));
  const download = useDownload(id);

  const isRefused = error !== null && !isPassing(error);
  const video = isRefused ? undefined : (data ?? kept);
  return {
    data: video && { ...video, uri: video.playbackUrl, posterUrl: video.thumbnailUrl, ...download },
    error,
    refetch,
  };
}

export function useVideoList(filter: Pick<VideosQuery, 'creatorId' | 'studioId' | 'sessionId'>): PagedData<Video> {
  return usePagedData(videoService.list, { query: filter });
}

/** Where the list can't be loaded, it is the videos on the phone. */
export function useSavedVideos(): PagedData<Video> {
  const saved = usePagedData(videoService.saved, { query: {} });
  const downloaded = useDownloads((state) => state.videos);
  return saved.isLoadingError && downloaded.length > 0
    ? ({ ...saved, data: downloaded } as unknown as PagedData<Video>)
    : saved;
}

/** Reloads by itself for as long as one of them is processing. */
export function useOwnVideos(): PagedData<OwnVideo> {
  const [isPolling, setIsPolling] = useState(false);
  const videos = usePagedData(videoService.own, { query: {} }, { refreshEveryMs: isPolling ? POLL_MS : undefined });

  const isProcessing = videos.data?.some(({ status }) => status === 'processing') ?? false;
  if (isProcessing !== isPolling) setIsPolling(isProcessing);
  return videos;
}

export function useLinkableSessions(query: Pick<LinkableSessionsQuery, 'when' | 'studioId'>): PagedData<Session> {
  return usePagedData(videoService.linkableSessions, { query });
}

export function useUpdateVideo(id: string): Change<VideoChanges, Video> {
  const client = useQueryClient();
  return useChange((body) => videoService.update({ params: { id }, body }), {
    showsOwnFailure: true,
    onSuccess: (updated) => patchFeed(client, (video) => (video.id === id ? updated : video)),
  });
}

export function useRemoveVideo(): Change<string> {
  return useChange((id: string) => videoService.remove({ params: { id } }), { onSuccess: (_, id) => hide(id) });
}
