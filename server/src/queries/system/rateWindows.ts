import type { Database } from '../../core/database';

/** Counts one more hit, and gives the window's total. */
export async function addHit(db: Database, key: string, endsAt: Date): Promise<number> {
  const { hits } = await db
    .insertInto('rateWindows')
    .values({ key, endsAt, hits: 1 })
    .onConflict((on) => on.columns(['key', 'endsAt']).doUpdateSet((eb) => ({ hits: eb('rateWindows.hits', '+', 1) })))
    .returning('hits')
    .executeTakeFirstOrThrow();
  return hits;
}

export async function deleteEndedWindows(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('rateWindows').where('endsAt', '<', now).execute();
}
