import type { Transaction } from '../../core/transaction';
import type { SessionDetails } from '../../queries/sessions/details';
import { clearTeacherOfRules } from '../../queries/sessions/series';
import { listComingOfTeacher, updateSessions } from '../../queries/sessions/sessions';
import { deleteInvitation, listInvitationsOfUser, type InvitationRow } from '../../queries/studios/invitations';
import { lockStudio, type StudioRow } from '../../queries/studios/studios';
import { notify } from '../notifications/notify';
import { announceChange } from '../sessions/announce';
import { lockSessions } from '../sessions/lock';

/** Gives the coming sessions that lose their teacher by it, as they were. Lock the studio first. */
export async function endInvitation(
  tx: Transaction,
  { id, studioId, teacherId }: InvitationRow,
): Promise<SessionDetails[]> {
  await deleteInvitation(tx.db, id);
  if (teacherId === null) return [];

  const sessionIds = await listComingOfTeacher(tx.db, studioId, teacherId, tx.clock.now());
  const sessions = await lockSessions(tx, sessionIds);
  await updateSessions(tx.db, sessionIds, { teacherId: null });
  await clearTeacherOfRules(tx.db, studioId, teacherId);
  await announceChange(tx, sessionIds);
  return sessions;
}

export async function leaveStudio(tx: Transaction, studio: StudioRow, invitation: InvitationRow): Promise<void> {
  await endInvitation(tx, invitation);
  await notify(tx, [{ userId: studio.ownerId, kind: 'teacher_left', payload: { studioId: studio.id } }]);
}

/** For a deleted account. */
export async function removeTeacherEverywhere(tx: Transaction, userId: string): Promise<void> {
  for (const invitation of await listInvitationsOfUser(tx.db, { id: userId, email: null })) {
    await leaveStudio(tx, await lockStudio(tx.db, invitation.studioId), invitation);
  }
}
