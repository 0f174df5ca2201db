import { STYLES } from '@eightcount/contract/schemas/styles';
import { cellOf } from '../../core/mapCells';
import type { Transaction } from '../../core/transaction';
import { deleteSearchEntries, insertSearchEntries, pruneTitles } from '../../queries/discover/searchEntries';
import type { StudioRow } from '../../queries/studios/studios';
import type { UserRow } from '../../queries/users/users';
import { keyOfCell, keysOfName } from './searchKeys';

type SearchedStudio = Pick<StudioRow, 'id' | 'name' | 'lat' | 'lng'>;

const keysAt = (studio: SearchedStudio, name: string): string[] => [keyOfCell(cellOf(studio)), ...keysOfName(name)];

/** Erases all that search knows of these people and studios. */
export function removeFromSearch(tx: Transaction, profileIds: string[]): Promise<void> {
  return deleteSearchEntries(tx.db, profileIds);
}

/** Call it with the user locked, after a change to their name or roles. */
export async function indexTeacher(
  tx: Transaction,
  user: Pick<UserRow, 'id' | 'displayName' | 'roles'>,
): Promise<void> {
  await removeFromSearch(tx, [user.id]);
  if (user.roles.every((role) => role === 'dancer')) return;
  await insertSearchEntries(tx.db, [{ profileId: user.id, kind: 'teacher', keys: keysOfName(user.displayName) }]);
}

/** Call it with the studio locked, after adding or editing sessions. A session is found by its style too. */
export async function indexSessionTitles(tx: Transaction, studio: SearchedStudio): Promise<void> {
  const missing = await pruneTitles(tx.db, studio.id);
  const entries = missing.map(({ title, styleId }) => ({
    profileId: studio.id,
    kind: 'session' as const,
    title,
    styleId,
    keys: keysAt(studio, `${title} ${STYLES[styleId].en} ${STYLES[styleId].de}`),
  }));
  await insertSearchEntries(tx.db, entries);
}

/** Indexes a studio's name and all its titles afresh. Call it when the studio is new, renamed or moved. */
export async function indexStudio(tx: Transaction, studio: SearchedStudio): Promise<void> {
  await removeFromSearch(tx, [studio.id]);
  await insertSearchEntries(tx.db, [{ profileId: studio.id, kind: 'studio', keys: keysAt(studio, studio.name) }]);
  await indexSessionTitles(tx, studio);
}
