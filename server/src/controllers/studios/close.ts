import type { Context } from '../../core/context';
import { inTransaction } from '../../core/transaction';
import { endRulesOfStudio } from '../../queries/sessions/series';
import { listComingAtStudio } from '../../queries/sessions/sessions';
import { deleteInvitationsOfStudio } from '../../queries/studios/invitations';
import { lockStudio, updateStudio } from '../../queries/studios/studios';
import { removeFromSearch } from '../discover/searchIndex';
import { cancelDates } from '../sessions/cancel';
import { lockSessions } from '../sessions/lock';

/** Closes a studio for good. Safe to run twice, and on a studio that is already marked as closed. */
export function closeStudio(context: Context, studioId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const studio = await lockStudio(tx.db, studioId);
    const now = tx.clock.now();

    await updateStudio(tx.db, studioId, { closedAt: studio.closedAt ?? now });
    await removeFromSearch(tx, [studioId]);
    await endRulesOfStudio(tx.db, studioId);
    await cancelDates(tx, studio, await lockSessions(tx, await listComingAtStudio(tx.db, studioId, now)));
    await deleteInvitationsOfStudio(tx.db, studioId);
  });
}
