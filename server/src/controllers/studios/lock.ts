import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { lockStudio, type StudioRow } from '../../queries/studios/studios';

/** Every change to a studio, its rooms, its teachers or its schedule runs in here. Lock sessions after the studio. */
export function withLockedStudio<Result>(
  context: Context,
  studioId: string,
  work: (tx: Transaction, studio: StudioRow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (tx) => {
    const studio = await lockStudio(tx.db, studioId);
    if (studio.closedAt) throw new Refusal('not_found');
    return work(tx, studio);
  });
}
