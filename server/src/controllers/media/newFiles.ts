import { subDays } from 'date-fns';
import type { Context } from '../../core/context';
import { inTransaction, type Transaction } from '../../core/transaction';
import {
  deletePendingFile,
  deletePendingFilesBefore,
  insertPendingFile,
  isFilePending,
} from '../../queries/media/pendingFiles';
import { queueFileRemoval } from './removal';

/** Asks the database, since a commit may have gone through although its answer was lost. */
async function removeUnlessKept({ db, media }: Context, key: string): Promise<void> {
  if (!(await isFilePending(db, key))) return;
  await media.remove(key);
  await deletePendingFile(db, key);
}

/**
 * `work` stores a file under `key`, and calls `keepFile` in the transaction that starts using it. Otherwise the file
 * is removed: at once or, after a crash or an outage, by `removeAbandonedFiles`.
 */
export async function withNewFile<Result>(context: Context, key: string, work: () => Promise<Result>): Promise<Result> {
  await insertPendingFile(context.db, { key, createdAt: context.clock.now() });
  try {
    return await work();
  } finally {
    await removeUnlessKept(context, key).catch((err) => context.log.warn({ err }, 'file left for the sweep'));
  }
}

export function keepFile(tx: Transaction, key: string): Promise<void> {
  return deletePendingFile(tx.db, key);
}

export function removeAbandonedFiles(context: Context): Promise<void> {
  return inTransaction(context, async (tx) => {
    await queueFileRemoval(tx, await deletePendingFilesBefore(tx.db, subDays(tx.clock.now(), 1)));
  });
}
