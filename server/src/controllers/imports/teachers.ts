import type { Context } from '../../core/context';
import { listInvitationsOfStudio } from '../../queries/studios/invitations';
import type { StudioRow } from '../../queries/studios/studios';
import { getUser } from '../../queries/users/users';
import { Unreadable } from './reading/problems';
import { fold } from './reading/words';

/** Gives a function that finds a teacher's id by their address, their whole name or their first name. */
export async function teacherFinder(
  { db }: Context,
  studio: StudioRow,
): Promise<(typed: string) => string | Unreadable> {
  const owner = await getUser(db, studio.ownerId);
  const teachers = [{ ...owner, teacherId: owner.id }, ...(await listInvitationsOfStudio(db, studio.id))].flatMap(
    ({ teacherId, email, displayName }) => (teacherId && displayName ? [{ teacherId, email, displayName }] : []),
  );

  return (typed) => {
    const bestFirst = [
      teachers.filter(({ email }) => email === typed.toLowerCase()),
      teachers.filter(({ displayName }) => fold(displayName) === fold(typed)),
      teachers.filter(({ displayName }) => fold(displayName.replace(/ .*/, '')) === fold(typed)),
    ];
    const [match, namesake] = bestFirst.find((matches) => matches.length > 0) ?? [];
    if (match && !namesake) return match.teacherId;
    return new Unreadable(match ? 'ambiguous_teacher' : 'unknown_teacher', { value: typed });
  };
}
