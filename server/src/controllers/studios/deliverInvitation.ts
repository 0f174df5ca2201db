import type { Context } from '../../core/context';
import { defineQueue } from '../../core/queue';
import { inTransaction } from '../../core/transaction';
import { invitationMail } from '../../mail/invitationMail';
import { AddressRejected } from '../../ports/mail';
import { findInvitation, updateInvitation } from '../../queries/studios/invitations';
import { findStudio } from '../../queries/studios/studios';
import { findUserByEmail, getUser } from '../../queries/users/users';
import { notify } from '../notifications/notify';

export const invitationQueue = defineQueue<{ invitationId: string }>('deliver-invitation', { batchSize: 10 });

/** Mails an invitation and, if its address has an account, shows it in the app too. */
export async function deliverInvitation(context: Context, { invitationId }: { invitationId: string }): Promise<void> {
  const { db, clock, mail } = context;
  const invitation = await findInvitation(db, invitationId);
  const studio = invitation && (await findStudio(db, invitation.studioId));
  if (!invitation || !studio || invitation.status !== 'invited' || invitation.declinedAt) return;

  const invitee = await findUserByEmail(db, invitation.email);
  if (invitee && !invitation.notifiedAt) {
    await inTransaction(context, async (tx) => {
      await updateInvitation(tx.db, invitationId, { notifiedAt: clock.now() });
      await notify(tx, [{ userId: invitee.id, kind: 'teacher_invited', payload: { studioId: studio.id } }]);
    });
  }

  if (invitation.mailedAt) return;
  const { language } = invitee ?? (await getUser(db, studio.ownerId));
  try {
    await mail.send(invitationMail(invitation.email, language, studio.name));
    await updateInvitation(db, invitationId, { mailedAt: clock.now() });
  } catch (err) {
    // No retry will help a mistyped address.
    if (!(err instanceof AddressRejected)) throw err;
    context.log.warn({ err }, 'invitation mail rejected');
  }
}
