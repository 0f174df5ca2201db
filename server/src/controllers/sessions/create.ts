import { addLocalDays } from '@eightcount/contract/rules/localDates';
import type { Page } from '@eightcount/contract/schemas/common';
import type { NewSession, Session } from '@eightcount/contract/schemas/sessions';
import { addMinutes } from 'date-fns';
import type { Context } from '../../core/context';
import { cellOf } from '../../core/mapCells';
import { wholeList } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { fromWallClock } from '../../core/time';
import { inTransaction } from '../../core/transaction';
import { listSessionDetails } from '../../queries/sessions/details';
import { insertRepeatRule, insertSessions } from '../../queries/sessions/sessions';
import { hasRoom, hasTeacher } from '../../queries/studios/members';
import { findStudio, type StudioRow } from '../../queries/studios/studios';
import { presentSession } from './present';

const WEEKS_AHEAD = 8;

async function requireStudiosOwn({ db }: Context, studio: StudioRow, { teacherId, roomId }: NewSession): Promise<void> {
  if (teacherId && teacherId !== studio.ownerId && !(await hasTeacher(db, studio.id, teacherId))) {
    throw new Refusal('teacher_not_at_studio');
  }
  if (roomId && !(await hasRoom(db, studio.id, roomId))) throw new Refusal('room_not_at_studio');
}

export function scheduleSession(context: Context, studioId: string, request: NewSession): Promise<Page<Session>> {
  const { localStart, repeatsWeekly, ...fields } = request;

  return inTransaction(context, async (tx) => {
    const now = tx.clock.now();
    const studio = orNotFound(await findStudio(tx.db, studioId));
    if (fromWallClock(localStart, studio.timezone) <= now) throw new Refusal('starts_in_past');
    await requireStudiosOwn(tx, studio, request);

    const rule = repeatsWeekly ? await insertRepeatRule(tx.db, { studioId }) : null;
    const shared = {
      ...fields,
      studioId,
      repeatRuleId: rule?.id,
      currency: studio.currency,
      cell: cellOf(studio),
      createdAt: now,
    };
    const dates = Array.from({ length: rule ? WEEKS_AHEAD : 1 }, (_, week) => {
      const startsAt = fromWallClock(addLocalDays(localStart, 7 * week), studio.timezone);
      return { ...shared, startsAt, endsAt: addMinutes(startsAt, fields.durationMin) };
    });

    const sessions = await listSessionDetails(tx.db, await insertSessions(tx.db, dates));
    return wholeList(sessions.map((session) => presentSession(tx, session)));
  });
}
