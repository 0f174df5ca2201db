import { addLocalWeeks, isClosedOn, WEEKS_AHEAD } from '@eightcount/contract/rules/schedule';
import type { Page } from '@eightcount/contract/schemas/common';
import type { NewSession, Session } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import type { SessionTemplate } from '../../core/tables/sessions';
import type { Transaction } from '../../core/transaction';
import { listSessionDetails } from '../../queries/sessions/details';
import { insertRepeatRule } from '../../queries/sessions/series';
import { insertSessions } from '../../queries/sessions/sessions';
import type { StudioRow } from '../../queries/studios/studios';
import { indexSessionTitles } from '../discover/searchIndex';
import { withLockedStudio } from '../studios/lock';
import { admitTeacherAndRoom, comingClosures, requireFuture, requireOpenAt } from './checks';
import { requireNoClash } from './clashes';
import { extensionTime, lastWeekOf } from './dates';
import { presentSession } from './present';
import { draftSession, draftWeek, templateOf } from './template';

type Request = NewSession & SessionTemplate;

async function addOneOff(tx: Transaction, studio: StudioRow, request: Request): Promise<string[]> {
  const date = draftSession(tx, studio, request, request.localStart);
  await requireOpenAt(tx, studio, [date.startsAt]);
  await requireNoClash(tx, studio, [date]);
  return insertSessions(tx.db, [date]);
}

/** Makes the first eight weeks' dates, but for those on which the studio is closed. */
async function addSeries(tx: Transaction, studio: StudioRow, request: Request): Promise<string[]> {
  const { localStart: firstStart } = request;
  const lastWeek = lastWeekOf(firstStart, request.repeatsUntil);
  const weeks = { firstStart, lastWeek, nextWeek: Math.min(WEEKS_AHEAD, (lastWeek ?? Infinity) + 1) };
  const rule = await insertRepeatRule(tx.db, {
    ...templateOf(request),
    ...weeks,
    studioId: studio.id,
    extendsAt: extensionTime(weeks, studio.timezone),
  });

  const closures = await comingClosures(tx, studio);
  const dates = Array.from({ length: rule.nextWeek }, (_, week) => week)
    .filter((week) => !isClosedOn(closures, addLocalWeeks(firstStart, week)))
    .map((week) => draftWeek(tx, studio, rule, week));
  if (dates.length === 0) throw new Refusal('closed_that_day', { localStart: firstStart });

  await requireNoClash(tx, studio, dates, rule);
  return insertSessions(tx.db, dates);
}

/** Gives the ids of the dates made. Lock the studio first, and index its titles afterwards. */
export async function addSessions(tx: Transaction, studio: StudioRow, newSession: NewSession): Promise<string[]> {
  const request = { ...newSession, teacherId: newSession.teacherId ?? null, roomId: newSession.roomId ?? null };
  requireFuture(tx, studio, request.localStart);
  await admitTeacherAndRoom(tx, studio, request);
  return request.repeatsWeekly ? addSeries(tx, studio, request) : addOneOff(tx, studio, request);
}

export function scheduleSession(context: Context, studioId: string, newSession: NewSession): Promise<Page<Session>> {
  return withLockedStudio(context, studioId, async (tx, studio) => {
    const ids = await addSessions(tx, studio, newSession);
    await indexSessionTitles(tx, studio);

    const sessions = await listSessionDetails(tx.db, ids);
    return wholeList(sessions.map((session) => presentSession(tx, session)));
  });
}
