import type { Transaction } from '../../core/transaction';
import { deleteGrants } from '../../queries/clients/grants';
import { eraseNotesOf } from '../../queries/clients/notes';

/** Erases what studios typed of a person, and the reasons that they gave as an owner. Amounts stay. */
export async function eraseClientRecordsOf(
  { db }: Transaction,
  { id, email }: { id: string; email: string },
): Promise<void> {
  await deleteGrants(db, { email });
  await eraseNotesOf(db, id);
}
