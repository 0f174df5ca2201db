import { isClosedOn } from '@eightcount/contract/rules/schedule';
import type { Closure, SessionFields } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { fromWallClock, toWallClock } from '../../core/time';
import type { Transaction } from '../../core/transaction';
import { listClosuresFrom } from '../../queries/sessions/closures';
import { hasRoom, hasTeacher } from '../../queries/studios/members';
import type { StudioRow } from '../../queries/studios/studios';
import { addRole } from '../users/ownUser';

export function todayAt({ clock }: Context, studio: StudioRow): string {
  return toWallClock(clock.now(), studio.timezone).slice(0, 10);
}

export function comingClosures(context: Context, studio: StudioRow): Promise<Closure[]> {
  return listClosuresFrom(context.db, studio.id, todayAt(context, studio));
}

export function requireFuture({ clock }: Context, studio: StudioRow, localStart: string): void {
  if (fromWallClock(localStart, studio.timezone) <= clock.now()) throw new Refusal('starts_in_past');
}

export async function requireOpenAt(context: Context, studio: StudioRow, starts: Date[]): Promise<void> {
  const closures = await comingClosures(context, studio);
  const localStart = starts.map((at) => toWallClock(at, studio.timezone)).find((local) => isClosedOn(closures, local));
  if (localStart) throw new Refusal('closed_that_day', { localStart });
}

/** Both must be the studio's own. An owner who takes a class becomes a teacher, since the session links to their profile. */
export async function admitTeacherAndRoom(
  tx: Transaction,
  studio: StudioRow,
  { teacherId, roomId }: Pick<SessionFields, 'teacherId' | 'roomId'>,
): Promise<void> {
  if (teacherId === studio.ownerId) await addRole(tx, teacherId, 'teacher');
  else if (teacherId && !(await hasTeacher(tx.db, studio.id, teacherId))) throw new Refusal('teacher_not_at_studio');

  if (roomId && !(await hasRoom(tx.db, studio.id, roomId))) throw new Refusal('room_not_at_studio');
}
