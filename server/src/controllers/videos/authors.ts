import { mayPostVideos } from '@eightcount/contract/rules/videos';
import type { NewVideo } from '@eightcount/contract/schemas/videos';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import { findStudio, listStudiosOf } from '../../queries/studios/studios';
import { getUser, type UserRow } from '../../queries/users/users';
import { requireLinkableSession } from './sessionLinks';

export async function requireCreator({ db }: Context, userId: string): Promise<void> {
  if (!mayPostVideos(await getUser(db, userId))) throw new Refusal('not_a_creator');
}

/** Checks an upload's studio and session, and gives the studio in whose name it appears. Null is the teacher's own. */
export async function studioToPostFor(
  context: Context,
  creator: UserRow,
  { studioId, sessionId }: NewVideo,
): Promise<string | null> {
  const studio = studioId ? orNotFound(await findStudio(context.db, studioId)) : null;
  if (studio && studio.ownerId !== creator.id) throw new Refusal('forbidden');

  const session = sessionId ? await requireLinkableSession(context, creator.id, sessionId, studio?.id ?? null) : null;
  if (studio) return studio.id;
  if (creator.roles.includes('teacher')) return null;

  // An owner who doesn't teach has no public profile, so their video is their studio's, if they have one yet.
  const ownIds = (await listStudiosOf(context.db, creator.id)).map(({ id }) => id);
  return ownIds.find((id) => !session || id === session.studioId) ?? null;
}
