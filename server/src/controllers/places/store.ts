import type { Transaction } from '../../core/transaction';
import { insertPlaces, type NewPlace } from '../../queries/places/load';

const BATCH_SIZE = 2_000;

/** Stores places batch by batch, and counts them. Of several that share a postcode, the first stands for it. */
export async function storePlaces(tx: Transaction, places: AsyncIterable<NewPlace> | NewPlace[]): Promise<number> {
  const ids = new Set<string>();
  const batch: NewPlace[] = [];

  for await (const place of places) {
    if (!ids.has(place.id)) batch.push(place);
    ids.add(place.id);
    if (batch.length === BATCH_SIZE) await insertPlaces(tx.db, batch.splice(0));
  }
  await insertPlaces(tx.db, batch);
  return ids.size;
}
