import type { Page } from '@eightcount/contract/schemas/common';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { LinkableSessionsQuery } from '@eightcount/contract/schemas/videos';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { findSessionStaff } from '../../queries/auth/staff';
import { findSessionDetails, type SessionDetails } from '../../queries/sessions/details';
import { listAttendeesToTell, listSessionsToLink } from '../../queries/videos/sessionLinks';
import type { VideoRow } from '../../queries/videos/videos';
import { requireAccess } from '../auth/access';
import { notify } from '../notifications/notify';
import { presentSession } from '../sessions/present';

/** People link the sessions that they teach or own. A studio's video links only that studio's. */
export async function requireLinkableSession(
  { db }: Context,
  userId: string,
  sessionId: string,
  studioId: string | null,
): Promise<SessionDetails> {
  const staff = await findSessionStaff(db, sessionId);
  const isStaff = staff?.ownerId === userId || staff?.teacherId === userId;
  const session = isStaff ? await findSessionDetails(db, sessionId) : undefined;
  if (!session || (studioId && session.studioId !== studioId)) throw new Refusal('session_not_yours');
  return session;
}

export async function listLinkableSessions(
  context: Context,
  userId: string,
  { cursor, limit, ...query }: LinkableSessionsQuery,
): Promise<Page<Session>> {
  if (query.studioId) await requireAccess(context, 'studioOwner', userId, query.studioId);

  const sessions = { ...query, teacherId: userId, now: context.clock.now() };
  return toPage(
    await listSessionsToLink(context.db, sessions, { after: readCursor(cursor), limit: limit + 1 }),
    limit,
    (row) => row.startsAt,
    (row) => presentSession(context, row),
  );
}

/** Tells those who were checked in at the video's session that they can now practise it, each once. */
export async function tellAttendees(tx: Transaction, { id: videoId, sessionId, creatorId }: VideoRow): Promise<void> {
  if (!sessionId) return;

  const attendeeIds = await listAttendeesToTell(tx.db, sessionId, videoId);
  await notify(
    tx,
    attendeeIds
      .filter((userId) => userId !== creatorId)
      .map((userId) => ({ userId, kind: 'class_video', payload: { videoId, sessionId }, authorId: creatorId })),
  );
}
