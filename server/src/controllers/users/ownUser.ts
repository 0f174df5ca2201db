import type { Role, User, UserChanges } from '@eightcount/contract/schemas/users';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { requireKnownTimezone } from '../../core/time';
import { inTransaction, type Transaction } from '../../core/transaction';
import { getUser, lockUser, updateUser, type UserRow } from '../../queries/users/users';
import { requireMayPost } from '../community/posting';
import { indexTeacher } from '../discover/searchIndex';
import { withStoredPicture } from '../media/pictures';
import { queueFileRemoval } from '../media/removal';
import { presentUser } from './present';

const AVATAR_SIZE = { width: 512, height: 512 };

/** A request that was under way while the account was deleted must not fill it again. */
export async function lockLivingUser(tx: Transaction, userId: string): Promise<UserRow> {
  const user = await lockUser(tx.db, userId);
  if (user.deletedAt) throw new Refusal('signed_out');
  return user;
}

export async function getOwnUser(context: Context, userId: string): Promise<User> {
  return presentUser(context, await getUser(context.db, userId));
}

export async function updateOwnUser(context: Context, userId: string, changes: UserChanges): Promise<User> {
  const { acceptsTerms, ...fields } = changes;
  if (fields.timezone) requireKnownTimezone(fields.timezone);

  return inTransaction(context, async (tx) => {
    const user = await lockLivingUser(tx, userId);
    const { displayName = user.displayName, bio = user.bio } = fields;
    if (displayName !== user.displayName || bio !== user.bio) await requireMayPost(tx, userId);

    const termsAcceptedAt = user.termsAcceptedAt ?? (acceptsTerms ? tx.clock.now() : null);
    const updated = await updateUser(tx.db, userId, { ...fields, termsAcceptedAt });
    if (fields.displayName || fields.roles) await indexTeacher(tx, updated);
    return presentUser(tx, updated);
  });
}

export async function setOwnPicture(context: Context, userId: string, picture: Buffer | null): Promise<User> {
  if (picture) await requireMayPost(context, userId);

  return withStoredPicture(context, picture, AVATAR_SIZE, async (tx, avatarKey) => {
    const user = await lockLivingUser(tx, userId);
    await queueFileRemoval(tx, [user.avatarKey]);
    return presentUser(tx, await updateUser(tx.db, userId, { avatarKey }));
  });
}

export async function addRole(tx: Transaction, userId: string, role: Role): Promise<void> {
  const { roles } = await lockLivingUser(tx, userId);
  if (!roles.includes(role)) await indexTeacher(tx, await updateUser(tx.db, userId, { roles: [...roles, role] }));
}
