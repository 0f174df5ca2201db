import { Readable } from 'node:stream';
import type { Database } from '../../core/database';
import { insertPlaces, type NewPlace } from '../../queries/places/load';

const BATCH_SIZE = 1_000;

type Places = AsyncIterable<NewPlace> | NewPlace[];

/** Of several places that share a postcode, the first stands for it. */
async function* batchesOf(places: Places): AsyncGenerator<NewPlace[]> {
  const ids = new Set<string>();
  const batch: NewPlace[] = [];

  for await (const place of places) {
    if (!ids.has(place.id)) batch.push(place);
    ids.add(place.id);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}

/** Gives the number of places stored. */
export async function storePlaces(db: Database, places: Places): Promise<number> {
  let count = 0;
  // The stream reads the next batch while the database stores this one.
  for await (const batch of Readable.from(batchesOf(places), { highWaterMark: 2 })) {
    await insertPlaces(db, batch);
    count += batch.length;
  }
  return count;
}
