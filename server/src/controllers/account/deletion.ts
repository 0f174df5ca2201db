import type { User } from '@eightcount/contract/schemas/users';
import type { Context } from '../../core/context';
import { enqueue } from '../../core/queue';
import { Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { blankStudio, deleteOpenInvitations } from '../../queries/account/erasure';
import { listStudiosOf, lockStudio } from '../../queries/studios/studios';
import { lockUser, updateUser, type UserRow } from '../../queries/users/users';
import { revokeTokens } from '../auth/tokens';
import { cancelFutureBookingsOf } from '../bookings/cancel';
import { eraseClientRecordsOf } from '../clients/erase';
import { removeFromSearch } from '../discover/searchIndex';
import { queueFileRemoval } from '../media/removal';
import { closeStudioPasses } from '../plans/closure';
import { stopRenewalsOf } from '../plans/stopRenewals';
import { closeStudio } from '../studios/close';
import { presentUser } from '../users/present';
import { removeVideosOf } from '../videos/remove';
import { erasureQueue } from './erasure';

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

async function closeOwnStudios(tx: Transaction, ownerId: string): Promise<void> {
  for (const { id } of await listStudiosOf(tx.db, ownerId)) {
    const { pictureKey } = await lockStudio(tx.db, id);
    await closeStudio(tx, id);
    await closeStudioPasses(tx, id);
    await blankStudio(tx.db, id);
    await queueFileRemoval(tx, [pictureKey]);
  }
}

async function blankProfile(tx: Transaction, user: UserRow): Promise<void> {
  await updateUser(tx.db, user.id, { ...NOBODY, deletedAt: tx.clock.now() });
  await removeFromSearch(tx, [user.id]);
  await queueFileRemoval(tx, [user.avatarKey]);
}

/** Does what can't wait, in one transaction that calls no outside service, and queues the rest. */
export function deleteOwnAccount(context: Context, userId: string): Promise<User> {
  return inTransaction(context, async (tx) => {
    const user = await lockUser(tx.db, userId);
    if (user.email === null) throw new Refusal('signed_out');

    await closeOwnStudios(tx, userId);
    await cancelFutureBookingsOf(tx, userId);
    await stopRenewalsOf(tx, userId);
    await removeVideosOf(tx, userId);

    // What waits at the address goes now, since the address may sign up again before the job has run.
    await eraseClientRecordsOf(tx, { id: userId, email: user.email });
    await deleteOpenInvitations(tx.db, user.email);

    await blankProfile(tx, user);
    await revokeTokens(tx, userId);
    await enqueue(tx, erasureQueue, [{ userId }]);
    return presentUser(tx, user);
  });
}
