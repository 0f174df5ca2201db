import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Removes what killed processes left in a folder: all under `prefix` that hasn't been written to for a day. */
export async function removeLeftovers(folder: string, prefix = ''): Promise<void> {
  async function removeIfOld(name: string): Promise<void> {
    const entry = path.join(folder, name);
    if (Date.now() - (await stat(entry)).mtimeMs > DAY_MS) await rm(entry, { recursive: true });
  }

  // Another process may have just finished with an entry, or removed it.
  await Promise.allSettled((await readdir(folder)).filter((name) => name.startsWith(prefix)).map(removeIfOld));
}
