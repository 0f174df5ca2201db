import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { getUser } from '../../queries/users/users';

export async function requireMayPost({ db }: Context, userId: string): Promise<void> {
  const { postingStoppedAt } = await getUser(db, userId);
  if (postingStoppedAt) throw new Refusal('posting_stopped');
}
