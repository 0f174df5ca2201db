import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const prefixOf = (videoId: string): string => `eightcount-encode-${videoId}-`;
const removeFolder = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

/** Clears what a killed worker left of this video on this machine. */
export async function removeOldWorkFolders(videoId: string): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(prefixOf(videoId)));
  await Promise.all(names.map((name) => removeFolder(path.join(tmpdir(), name))));
}

/** ffmpeg needs files that it can seek in, and the media store may be on another machine. */
export async function inWorkFolder<Result>(
  videoId: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), prefixOf(videoId)));
  try {
    return await work(folder);
  } finally {
    await removeFolder(folder);
  }
}
