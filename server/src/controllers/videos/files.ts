/**
 * A video's keys in the media store. They follow from its id, so a job that runs twice writes over its own files.
 * No link serves an original, since the media route takes only `.mp4` and `.jpg`.
 */
export function keysOf(videoId: string): { original: string; video: string; thumbnail: string } {
  return { original: `${videoId}.original`, video: `${videoId}.mp4`, thumbnail: `${videoId}.jpg` };
}

export function everyKeyOf(videoId: string): string[] {
  return Object.values(keysOf(videoId));
}
