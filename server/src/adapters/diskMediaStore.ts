import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { removeLeftovers } from '../core/leftovers';
import type { MediaStore } from '../ports/mediaStore';

export function createDiskMediaStore(directory: string): MediaStore {
  // Unfinished files are kept apart, so that finding the abandoned ones needs no list of the whole store.
  const partials = path.join(directory, 'partial');
  const pathOf = (key: string): string =>
    path.join(key.endsWith('.partial') ? partials : directory, path.basename(key));

  return {
    async write(key, content) {
      await mkdir(partials, { recursive: true });
      await removeLeftovers(partials);
      const partial = pathOf(`${randomUUID()}.partial`);
      try {
        await pipeline(content, createWriteStream(partial, { flush: true }));
        await rename(partial, pathOf(key));
      } finally {
        await rm(partial, { force: true });
      }
    },
    async read(key, range) {
      const file = await open(pathOf(key));
      return file.createReadStream(range);
    },
    async sizeOf(key) {
      try {
        return (await stat(pathOf(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
