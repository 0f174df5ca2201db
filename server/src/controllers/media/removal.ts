import type { Context } from '../../core/context';
import { defineQueue, enqueue } from '../../core/queue';

export const fileRemovalQueue = defineQueue<{ key: string }>('remove-file');

/** Call it in the transaction that stops using the files, so that none is lost or left behind. */
export async function queueFileRemoval(context: Context, keys: (string | null)[]): Promise<void> {
  await enqueue(
    context,
    fileRemovalQueue,
    keys.flatMap((key) => (key ? [{ key }] : [])),
  );
}

export async function removeFile({ media }: Context, { key }: { key: string }): Promise<void> {
  await media.remove(key);
}
