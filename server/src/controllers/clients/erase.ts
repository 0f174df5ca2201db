import type { Transaction } from '../../core/transaction';
import { deleteGrants } from '../../queries/clients/grants';
import { eraseNotesOf } from '../../queries/clients/notes';
import { listStudiosOf } from '../../queries/studios/studios';

/** Erases what studios typed of a person, and the reasons that they gave as an owner. Amounts stay. */
export async function eraseClientRecordsOf(
  { db }: Transaction,
  { id, email }: { id: string; email: string },
): Promise<void> {
  await deleteGrants(db, { email });
  // An owner's waiting grants go first, or one that is accepted later would bring its reason back.
  for (const studio of await listStudiosOf(db, id)) await deleteGrants(db, { studioId: studio.id });
  await eraseNotesOf(db, id);
}
