import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { removeLeftovers } from '../../core/leftovers';

const PREFIX = 'eightcount-encode-';

const prefixOf = (videoId: string): string => `${PREFIX}${videoId}-`;
const removeFolder = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

/** Clears what killed workers left on this machine: of this video, and of those that were finished elsewhere. */
export async function removeOldWorkFolders(videoId: string): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(prefixOf(videoId)));
  await Promise.all(names.map((name) => removeFolder(path.join(tmpdir(), name))));
  await removeLeftovers(tmpdir(), PREFIX);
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
