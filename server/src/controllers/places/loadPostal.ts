import type { Database } from '../../core/database';
import { deletePostcodesOf } from '../../queries/places/load';
import { readPostalFile } from './sources';
import { storePlaces } from './store';

/** Replaces the postcodes of each country in a GeoNames postal file, and counts the new ones. */
export async function loadPostalFile(db: Database, file: string): Promise<number> {
  const countries = new Set<string>();
  for await (const { country } of readPostalFile(file)) countries.add(country);

  return db.transaction().execute(async (transaction) => {
    await deletePostcodesOf(transaction, [...countries]);
    return storePlaces(transaction, readPostalFile(file));
  });
}
