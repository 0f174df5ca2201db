import type { Database } from '../../core/database';

/** The reasons that a studio gave on this person's passes, and those that they gave as an owner. */
export async function eraseNotesOf(db: Database, userId: string): Promise<void> {
  const held = db.selectFrom('subscriptions').select('id').where('userId', '=', userId);
  const issued = db
    .selectFrom('studios')
    .innerJoin('subscriptions', 'subscriptions.studioId', 'studios.id')
    .select('subscriptions.id')
    .where('studios.ownerId', '=', userId);
  const passIds = held.union(issued);

  await db
    .updateTable('subscriptions')
    .set({ note: null })
    .where('id', 'in', passIds)
    .where('note', 'is not', null)
    .execute();
  await db
    .updateTable('creditChanges')
    .set({ note: null })
    .where('subscriptionId', 'in', passIds)
    .where('note', 'is not', null)
    .execute();
}
