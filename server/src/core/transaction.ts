import type { Context } from './context';
import { sqlStateOf } from './database';

/** A context whose `db` is one open transaction. Make no call to the outside while it is open. */
export interface Transaction extends Context {
  afterCommit(action: () => void): void;
}

const DEADLOCK = '40P01';
const MAX_TRIES = 4;

/** Runs `work` in a transaction, again after a deadlock. Inside another transaction, it joins that one. */
export async function inTransaction<Result>(
  context: Context | Transaction,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  if ('afterCommit' in context) return work(context);

  for (let tries = 1; ; tries++) {
    const actions: (() => void)[] = [];
    try {
      const result = await context.db
        .transaction()
        .execute((db) => work({ ...context, db, afterCommit: (action) => actions.push(action) }));
      for (const action of actions) action();
      return result;
    } catch (error) {
      if (sqlStateOf(error) !== DEADLOCK || tries === MAX_TRIES) throw error;
    }
  }
}
