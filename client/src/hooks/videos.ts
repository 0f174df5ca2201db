import type { Session } from '@eightcount/contract/schemas/sessions';
import type {
  LinkableSessionsQuery,
  OwnVideo,
  Video,
  VideoChanges,
  VideosQuery,
} from '@eightcount/contract/schemas/videos';
import { isPassing } from '../core/failure';
import { videoService } from '../services/videos';
import { useDownloads } from '../stores/downloads';
import { hide } from '../stores/hidden';
import { useDownload } from './downloads';
import { useChange, useData, usePagedData, type Change, type Data, type PagedData } from './serverData';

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

export function useSavedVideos(): PagedData<Video> {
  return usePagedData(videoService.saved, { query: {} });
}

export function useOwnVideos(): PagedData<OwnVideo> {
  return usePagedData(videoService.own, { query: {} });
}

export function useLinkableSessions(query: Pick<LinkableSessionsQuery, 'when' | 'studioId'>): PagedData<Session> {
  return usePagedData(videoService.linkableSessions, { query });
}

export function useUpdateVideo(id: string): Change<VideoChanges, Video> {
  return useChange((body) => videoService.update({ params: { id }, body }), { showsOwnFailure: true });
}

export function useRemoveVideo(id: string): Change {
  return useChange(() => videoService.remove({ params: { id } }), { onSuccess: () => hide(id) });
}
