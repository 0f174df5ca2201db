import type { Access } from '@eightcount/contract/route';
import { id } from '@eightcount/contract/schemas/common';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import { findSessionStaff } from '../../queries/auth/staff';
import { findStudio } from '../../queries/studios/studios';
import { getUser } from '../../queries/users/users';

export function isModerator({ settings }: Context, email: string | null): boolean {
  return email !== null && settings.MODERATOR_EMAILS.includes(email);
}

async function isAllowed(context: Context, access: Access, userId: string, pathId?: string): Promise<boolean> {
  if (access === 'public' || access === 'signedIn') return true;
  if (access === 'moderator') return isModerator(context, (await getUser(context.db, userId)).email);

  const targetId = orNotFound(id.safeParse(pathId).data);
  if (access === 'studioOwner') return orNotFound(await findStudio(context.db, targetId)).ownerId === userId;

  const { ownerId, teacherId } = orNotFound(await findSessionStaff(context.db, targetId));
  return ownerId === userId || (access === 'sessionStaff' && teacherId === userId);
}

export async function requireAccess(context: Context, access: Access, userId: string, pathId?: string): Promise<void> {
  if (!(await isAllowed(context, access, userId, pathId))) throw new Refusal('forbidden');
}
