import type { Page } from '@eightcount/contract/schemas/common';
import type { Invitation } from '@eightcount/contract/schemas/studios';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/paging';
import { orNotFound } from '../../core/refusal';
import { listInvitationsOfUser, updateInvitation, type InvitationRow } from '../../queries/studios/invitations';
import { getUser } from '../../queries/users/users';
import { addRole } from '../users/ownUser';
import { leaveStudio } from './leave';
import { withLockedStudio } from './lock';
import { presentInvitation } from './present';

async function requireOwnInvitation({ db }: Context, userId: string, invitationId: string): Promise<InvitationRow> {
  const invitations = await listInvitationsOfUser(db, await getUser(db, userId));
  return orNotFound(invitations.find(({ id }) => id === invitationId));
}

export async function listOwnInvitations(context: Context, userId: string): Promise<Page<Invitation>> {
  const invitations = await listInvitationsOfUser(context.db, await getUser(context.db, userId));
  return wholeList(invitations.map((invitation) => presentInvitation(context, invitation)));
}

export async function acceptInvitation(context: Context, userId: string, invitationId: string): Promise<void> {
  const { studioId } = await requireOwnInvitation(context, userId, invitationId);

  await withLockedStudio(context, studioId, async (tx) => {
    // Read again under the lock: the studio may have just withdrawn it.
    await requireOwnInvitation(tx, userId, invitationId);
    await addRole(tx, userId, 'teacher');
    await updateInvitation(tx.db, invitationId, { status: 'active', teacherId: userId });
  });
}

export async function declineInvitation(context: Context, userId: string, invitationId: string): Promise<void> {
  const { studioId } = await requireOwnInvitation(context, userId, invitationId);

  await withLockedStudio(context, studioId, async (tx, studio) => {
    const invitation = await requireOwnInvitation(tx, userId, invitationId);
    if (invitation.status === 'active') await leaveStudio(tx, studio, invitation);
    else await updateInvitation(tx.db, invitationId, { declinedAt: tx.clock.now() });
  });
}
