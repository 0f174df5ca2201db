import type { Page } from '@eightcount/contract/schemas/common';
import type { StudioTeacher, TeacherRights } from '@eightcount/contract/schemas/studios';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/paging';
import { enqueue } from '../../core/queue';
import { Refusal } from '../../core/refusal';
import {
  findInvitation,
  insertInvitation,
  listInvitationsOfStudio,
  updateInvitation,
  type InvitationRow,
} from '../../queries/studios/invitations';
import { getUser } from '../../queries/users/users';
import { tellTeachers } from '../sessions/announce';
import { enforceRateLimit } from '../system/rateLimit';
import { invitationQueue } from './deliverInvitation';
import { endInvitation } from './leave';
import { withLockedStudio } from './lock';
import { presentStudioTeacher } from './present';

const MAX_TEACHERS = 200;
const DAY_SEC = 24 * 60 * 60;

// Both count one owner's invitations alone, so that neither reveals another studio's.
const INVITATIONS_BY_OWNER = { name: 'invitations-by-owner', maxHits: 50, windowSec: DAY_SEC };
const INVITATIONS_TO_ADDRESS = { name: 'invitations-to-address', maxHits: 3, windowSec: DAY_SEC };

/** The usual refusal says to wait a moment, and these last a day. */
async function enforceDailyLimits(context: Context, ownerId: string, email: string): Promise<void> {
  try {
    await enforceRateLimit(context, INVITATIONS_BY_OWNER, ownerId);
    await enforceRateLimit(context, INVITATIONS_TO_ADDRESS, `${ownerId}:${email}`);
  } catch (error) {
    throw error instanceof Refusal ? new Refusal('too_many_invitations') : error;
  }
}

async function requireInvitationOf({ db }: Context, studioId: string, invitationId: string): Promise<InvitationRow> {
  const invitation = await findInvitation(db, invitationId);
  if (invitation?.studioId !== studioId) throw new Refusal('not_found');
  return invitation;
}

export async function listTeachers(context: Context, studioId: string): Promise<Page<StudioTeacher>> {
  const invitations = await listInvitationsOfStudio(context.db, studioId);
  return wholeList(invitations.map((invitation) => presentStudioTeacher(context, invitation)));
}

/** It never looks the address up, so not even its speed tells whether there is an account. */
export function inviteTeacher(context: Context, studioId: string, email: string): Promise<StudioTeacher> {
  return withLockedStudio(context, studioId, async (tx, { ownerId }) => {
    const owner = await getUser(tx.db, ownerId);
    if (owner.email === email) throw new Refusal('owner_needs_no_invitation');

    const invitations = await listInvitationsOfStudio(tx.db, studioId);
    const earlier = invitations.find((invitation) => invitation.email === email);
    if (earlier) return presentStudioTeacher(tx, earlier);

    if (invitations.length >= MAX_TEACHERS) throw new Refusal('too_many_teachers', { limit: MAX_TEACHERS });
    await enforceDailyLimits(tx, ownerId, email);

    const invitation = await insertInvitation(tx.db, { studioId, email, status: 'invited', createdAt: tx.clock.now() });
    await enqueue(tx, invitationQueue, [{ invitationId: invitation.id }]);
    return presentStudioTeacher(tx, { ...invitation, displayName: null, avatarKey: null });
  });
}

export async function setTeacherRights(
  context: Context,
  studioId: string,
  invitationId: string,
  rights: TeacherRights,
): Promise<void> {
  await requireInvitationOf(context, studioId, invitationId);
  await updateInvitation(context.db, invitationId, rights);
}

export function removeTeacher(context: Context, studioId: string, invitationId: string): Promise<void> {
  return withLockedStudio(context, studioId, async (tx, studio) => {
    const lostSessions = await endInvitation(tx, await requireInvitationOf(tx, studioId, invitationId));
    await tellTeachers(tx, studio, lostSessions);
  });
}
