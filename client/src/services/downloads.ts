import type { Video } from '@eightcount/contract/schemas/videos';
import type { Files } from '../ports/files';
import { useDownloads } from '../stores/downloads';

const videoName = (videoId: string): string => `${videoId}.mp4`;
const posterName = (videoId: string): string => `${videoId}.jpg`;

/** Null unless the video is wholly on this phone. */
export function findDownload(files: Files, videoId: string): { uri: string; posterUrl: string | null } | null {
  const isComplete = useDownloads.getState().videos.some(({ id }) => id === videoId);
  const uri = isComplete && files.uriOfDownload(videoName(videoId));
  return uri ? { uri, posterUrl: files.uriOfDownload(posterName(videoId)) } : null;
}

function removeFiles(files: Files, videoId: string): void {
  files.removeDownload(videoName(videoId));
  files.removeDownload(posterName(videoId));
}

/** A video's files go when it leaves the list, whatever the reason: a sign-out too. Gives a function that stops this. */
export function removeFilesOfDroppedVideos(files: Files): () => void {
  return useDownloads.subscribe(({ videos }, before) => {
    const keptIds = new Set(videos.map(({ id }) => id));
    for (const { id } of before.videos) if (!keptIds.has(id)) removeFiles(files, id);
  });
}

/** Stores a video's sections and counts, without which it would be only half there offline. */
type KeepBreakdowns = (videoId: string) => Promise<unknown>;

async function download(
  files: Files,
  keepBreakdowns: KeepBreakdowns,
  { id, playbackUrl, thumbnailUrl }: Video,
): Promise<boolean> {
  if (!playbackUrl || !thumbnailUrl) return false;
  try {
    await keepBreakdowns(id);
    await files.download(thumbnailUrl, posterName(id));
    await files.download(playbackUrl, videoName(id));
    return true;
  } catch {
    // It is tried again when the saved list next loads. Until then Downloads counts it as missing.
    return false;
  }
}

/** Makes the phone hold exactly the videos that it was last given, downloading one at a time. */
export function createDownloader(
  files: Files,
  keepBreakdowns: KeepBreakdowns,
): { keepOnly(videos: Video[]): void; stop(): void } {
  let wanted: Video[] = [];
  let queue = Promise.resolve();

  function list(newId?: string): void {
    const onPhone = new Set([newId, ...useDownloads.getState().videos.map(({ id }) => id)]);
    useDownloads.setState({ videos: wanted.filter(({ id }) => onPhone.has(id)) });
  }

  async function downloadMissing(videos: Video[]): Promise<void> {
    for (const video of videos) {
      if (videos !== wanted) return;
      if (findDownload(files, video.id)) continue;

      const isComplete = await download(files, keepBreakdowns, video);
      if (isComplete && wanted.some(({ id }) => id === video.id)) list(video.id);
      else removeFiles(files, video.id);
    }
  }

  return {
    keepOnly(videos) {
      wanted = videos;
      list();
      queue = queue.finally(() => downloadMissing(videos));
    },
    stop() {
      wanted = [];
    },
  };
}
