import type { Scope } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { findSessionDetails, type SessionDetails } from '../../queries/sessions/details';
import { getRepeatRule, type RepeatRule } from '../../queries/sessions/series';
import { listComingAfterWeek } from '../../queries/sessions/sessions';
import type { StudioRow } from '../../queries/studios/studios';
import { withLockedStudio } from '../studios/lock';
import { lockSessions } from './lock';

/** What an edit or a cancellation works on. */
export interface LockedDates {
  studio: StudioRow;
  /** The date that was picked. */
  session: SessionDetails;
  /** That date and, if the scope says so, the rest of its series. */
  dates: SessionDetails[];
  /** Absent for a one-off. */
  rule?: RepeatRule;
}

export const weekOf = ({ seriesWeek }: SessionDetails): number => seriesWeek ?? 0;

export async function requireSession({ db }: Context, sessionId: string): Promise<SessionDetails> {
  return orNotFound(await findSessionDetails(db, sessionId));
}

export async function idsInScope({ db, clock }: Context, session: SessionDetails, scope?: Scope): Promise<string[]> {
  if (scope !== 'following' || !session.repeatRuleId) return [session.id];
  return [session.id, ...(await listComingAfterWeek(db, session.repeatRuleId, weekOf(session), clock.now()))];
}

export async function withLockedDates<Result>(
  context: Context,
  sessionId: string,
  scope: Scope | undefined,
  work: (tx: Transaction, locked: LockedDates) => Promise<Result>,
): Promise<Result> {
  const picked = await requireSession(context, sessionId);

  return withLockedStudio(context, picked.studioId, async (tx, studio) => {
    const dates = await lockSessions(tx, await idsInScope(tx, picked, scope));
    const session = orNotFound(dates.find(({ id }) => id === picked.id));
    if (session.endsAt <= tx.clock.now()) throw new Refusal('session_ended');

    const rule = session.repeatRuleId ? await getRepeatRule(tx.db, session.repeatRuleId) : undefined;
    return work(tx, { studio, session, dates, rule });
  });
}
