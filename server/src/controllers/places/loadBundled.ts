import type { Transaction } from '../../core/transaction';
import { analyzePlaces, hasPlaces } from '../../queries/places/load';
import { readCanadianPostcodes, readPostalFile, readTowns, US_POSTAL_FILE } from './sources';
import { storePlaces } from './store';

/** Fills the table at the first start: the world's towns, and US and Canadian postcodes. */
export async function loadBundledPlaces(tx: Transaction): Promise<void> {
  if (await hasPlaces(tx.db)) return;

  await storePlaces(tx.db, readTowns());
  await storePlaces(tx.db, readPostalFile(US_POSTAL_FILE));
  await storePlaces(tx.db, readCanadianPostcodes());
  await analyzePlaces(tx.db);
}
