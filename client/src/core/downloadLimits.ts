import { MEGABYTE } from '@eightcount/contract/rules/videos';

export const MAX_DOWNLOAD_BYTES = 500 * MEGABYTE;
export const MAX_DOWNLOADS = 100;

interface Sized {
  sizeBytes: number | null;
}

export function totalBytes(videos: Sized[]): number {
  return videos.reduce((total, video) => total + (video.sizeBytes ?? 0), 0);
}

/** Takes videos in order, and passes over each that would go beyond the cap. */
export function fittingUnderCap<Item extends Sized>(videos: Item[]): Item[] {
  const taken: Item[] = [];
  for (const video of videos) {
    if (totalBytes([...taken, video]) <= MAX_DOWNLOAD_BYTES) taken.push(video);
  }
  return taken;
}
