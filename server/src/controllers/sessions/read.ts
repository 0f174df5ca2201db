import { spotsLeft } from '@eightcount/contract/rules/spots';
import type { ServerEvents } from '@eightcount/contract/schemas/live';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import { findSessionDetails, listSessionDetails } from '../../queries/sessions/details';
import { presentSession } from './present';

export async function getSession(context: Context, sessionId: string): Promise<Session> {
  return presentSession(context, orNotFound(await findSessionDetails(context.db, sessionId)));
}

export async function countSpotsLeft({ db }: Context, sessionIds: string[]): Promise<ServerEvents['session:spots'][]> {
  const sessions = await listSessionDetails(db, sessionIds);
  return sessions.map(({ id, capacity, spotsTaken, status }) => ({
    sessionId: id,
    spotsLeft: spotsLeft(capacity, spotsTaken),
    status,
  }));
}
