import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { countSpotsTaken } from '../../queries/bookings/waitlist';
import {
  listSessionDetails,
  lockSessionDetails,
  type SessionDetails,
  type UncountedSession,
} from '../../queries/sessions/details';
import { lockSessionsInOrder } from '../../queries/sessions/sessions';

/** For a caller that counts the spots itself, along with something else that it must read. */
export function withUncountedSession<Result>(
  context: Context,
  sessionId: string,
  work: (tx: Transaction, session: UncountedSession) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (tx) => {
    tx.afterCommit(() => tx.live.sessionChanged(sessionId));
    return work(tx, orNotFound(await lockSessionDetails(tx.db, sessionId)));
  });
}

/** Every change to a session or its bookings runs under this lock. Those who watch the session hear of it afterwards. */
export function withLockedSession<Result>(
  context: Context,
  sessionId: string,
  work: (tx: Transaction, session: SessionDetails) => Promise<Result>,
): Promise<Result> {
  return withUncountedSession(context, sessionId, async (tx, session) =>
    work(tx, { ...session, spotsTaken: await countSpotsTaken(tx.db, sessionId) }),
  );
}

/** The same for several sessions, which it gives by start time. */
export async function lockSessions(tx: Transaction, sessionIds: string[]): Promise<SessionDetails[]> {
  await lockSessionsInOrder(tx.db, sessionIds);
  tx.afterCommit(() => {
    for (const sessionId of sessionIds) tx.live.sessionChanged(sessionId);
  });
  return listSessionDetails(tx.db, sessionIds);
}
