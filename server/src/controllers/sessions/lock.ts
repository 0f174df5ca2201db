import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { findSessionDetails, listSessionDetails, type SessionDetails } from '../../queries/sessions/details';
import { lockSession, lockSessionsInOrder } from '../../queries/sessions/sessions';

/** Every change to a session or its bookings runs in here. Those who watch the session hear of it afterwards. */
export function withLockedSession<Result>(
  context: Context,
  sessionId: string,
  work: (tx: Transaction, session: SessionDetails) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (tx) => {
    // Two statements: one that waited for the lock would still count the bookings from before its wait.
    await lockSession(tx.db, sessionId);
    const session = orNotFound(await findSessionDetails(tx.db, sessionId));

    tx.afterCommit(() => tx.live.sessionChanged(sessionId));
    return work(tx, session);
  });
}

/** The same for several sessions, which it gives by start time. */
export async function lockSessions(tx: Transaction, sessionIds: string[]): Promise<SessionDetails[]> {
  await lockSessionsInOrder(tx.db, sessionIds);
  tx.afterCommit(() => {
    for (const sessionId of sessionIds) tx.live.sessionChanged(sessionId);
  });
  return listSessionDetails(tx.db, sessionIds);
}
