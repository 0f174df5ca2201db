import type { User } from '@eightcount/contract/schemas/users';
import type { Context } from '../../core/context';
import { defineQueue, enqueue } from '../../core/queue';
import { Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import {
  blankStudio,
  deleteOpenInvitations,
  deleteOwnRows,
  deleteRowsAbout,
  eraseFromOthersNotifications,
} from '../../queries/account/erasure';
import { lockCurrentPasses } from '../../queries/plans/passes';
import { listStudiosOf } from '../../queries/studios/studios';
import { lockUser, updateUser, type UserRow } from '../../queries/users/users';
import { revokeTokens } from '../auth/tokens';
import { cancelFutureBookingsOf } from '../bookings/cancel';
import { eraseClientRecordsOf } from '../clients/erase';
import { removeFromSearch } from '../discover/searchIndex';
import { queueFileRemoval } from '../media/removal';
import { closeStudioPasses } from '../plans/closure';
import { endPasses } from '../plans/lifecycle';
import { stopRenewalsOf } from '../plans/stopRenewals';
import { closeStudio } from '../studios/close';
import { removeTeacherEverywhere } from '../studios/leave';
import { presentUser } from '../users/present';
import { eraseReactionsOf } from '../videos/reactions';
import { removeVideosOf } from '../videos/remove';

export const erasureQueue = defineQueue<{ userId: string }>('erase-account', { batchSize: 1, timeLimitSec: 120 });

// Typed so that a new column of `users` doesn't compile until it is blanked here.
const NOBODY: Omit<UserRow, 'id' | 'createdAt' | 'deletedAt'> = {
  email: null,
  displayName: '',
  avatarKey: null,
  bio: '',
  city: '',
  lat: null,
  lng: null,
  favStyles: [],
  roles: [],
  language: 'en',
  timezone: 'UTC',
  units: 'km',
  termsAcceptedAt: null,
  postingStoppedAt: null,
};

async function blankProfiles(tx: Transaction, user: UserRow): Promise<void> {
  const now = tx.clock.now();
  const studios = await listStudiosOf(tx.db, user.id);
  for (const studio of studios) await blankStudio(tx.db, studio, now);
  await updateUser(tx.db, user.id, { ...NOBODY, deletedAt: now });
  await removeFromSearch(tx, [user.id, ...studios.map((studio) => studio.id)]);
  await queueFileRemoval(tx, [user.avatarKey, ...studios.map((studio) => studio.pictureKey)]);
}

/** Does what can't wait, in one transaction that calls no outside service, and queues the rest. */
export function deleteOwnAccount(context: Context, userId: string): Promise<User> {
  return inTransaction(context, async (tx) => {
    const user = await lockUser(tx.db, userId);
    if (user.email === null) throw new Refusal('signed_out');

    await cancelFutureBookingsOf(tx, userId);
    await stopRenewalsOf(tx, userId);
    await removeVideosOf(tx, userId);

    // What waits at the address goes now, since the address may sign up again before the job has run.
    await eraseClientRecordsOf(tx, { id: userId, email: user.email });
    await deleteOpenInvitations(tx.db, user.email);

    await blankProfiles(tx, user);
    await revokeTokens(tx, userId);
    await enqueue(tx, erasureQueue, [{ userId }]);
    return presentUser(tx, user);
  });
}

/** Each step is safe to run twice, so a restart only makes it begin again. */
export async function eraseAccount(context: Context, { userId }: { userId: string }): Promise<void> {
  for (const { id } of await listStudiosOf(context.db, userId)) {
    await closeStudio(context, id);
    await inTransaction(context, (tx) => closeStudioPasses(tx, id));
  }
  await inTransaction(context, (tx) => removeTeacherEverywhere(tx, userId));
  // Once more, for a booking that was under way during the deletion.
  await cancelFutureBookingsOf(context, userId);

  await inTransaction(context, async (tx) => {
    await endPasses(tx, await lockCurrentPasses(tx.db, { userId }));
    await eraseReactionsOf(tx, userId);
    await eraseFromOthersNotifications(tx.db, userId);
    await deleteRowsAbout(tx.db, userId);
    await deleteOwnRows(tx.db, userId);
  });
}
