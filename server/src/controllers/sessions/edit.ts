import { addLocalWeeks } from '@eightcount/contract/rules/schedule';
import type { Session, SessionEdit } from '@eightcount/contract/schemas/sessions';
import { addMinutes, isEqual } from 'date-fns';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { fromWallClock } from '../../core/time';
import type { Transaction } from '../../core/transaction';
import type { SessionDetails } from '../../queries/sessions/details';
import type { RepeatRule } from '../../queries/sessions/series';
import { updateSessions } from '../../queries/sessions/sessions';
import type { StudioRow } from '../../queries/studios/studios';
import { serveWaitlist } from '../bookings/waitlist';
import { indexSessionTitles } from '../discover/searchIndex';
import { takeBackEarlyCheckIns } from '../door/attendance';
import { announceChange, noteFrom, tellTeachers } from './announce';
import { admitTeacherAndRoom, requireOpenAt } from './checks';
import { requireNoClash } from './clashes';
import { getSession } from './read';
import { saveRule } from './repeat';
import { weekOf, withLockedDates, type LockedDates } from './scope';
import { templateOf } from './template';

interface Change {
  before: SessionDetails;
  after: SessionDetails;
}

type Placement = Pick<SessionDetails, 'startsAt' | 'isMoved'>;

const hasNewStart = ({ before, after }: Change): boolean => !isEqual(before.startsAt, after.startsAt);

const isNews = (change: Change): boolean =>
  hasNewStart(change) ||
  change.before.durationMin !== change.after.durationMin ||
  change.before.teacherId !== change.after.teacherId;

/** Where an edit puts a date, or null if it stays. Only a date that is off its series' rhythm counts as moved. */
function placementOf(
  date: SessionDetails,
  { studio, session, rule }: LockedDates,
  { localStart, scope }: SessionEdit,
): Placement | null {
  if (!localStart) return null;

  if (rule && scope === 'following') {
    // A later date that was moved by itself stays where it was put.
    if (date.isMoved && date !== session) return null;
    const inItsWeek = addLocalWeeks(localStart, weekOf(date) - weekOf(session));
    return { startsAt: fromWallClock(inItsWeek, studio.timezone), isMoved: false };
  }

  const startsAt = fromWallClock(localStart, studio.timezone);
  const usualStart = rule && addLocalWeeks(rule.firstStart, weekOf(date));
  return isEqual(startsAt, date.startsAt) ? null : { startsAt, isMoved: localStart !== usualStart };
}

async function requirePossible(
  tx: Transaction,
  studio: StudioRow,
  changes: Change[],
  rule?: RepeatRule,
): Promise<void> {
  const now = tx.clock.now();
  const moves = changes.filter(hasNewStart);
  if (moves.some(({ before }) => before.startsAt <= now)) throw new Refusal('session_started');
  if (moves.some(({ after }) => after.startsAt <= now)) throw new Refusal('starts_in_past');
  await requireOpenAt(
    tx,
    studio,
    moves.map(({ after }) => after.startsAt),
  );

  const dates = changes.map(({ after }) => after);
  if (dates.some(({ capacity, spotsTaken }) => capacity < spotsTaken)) {
    throw new Refusal('capacity_below_taken', { taken: Math.max(...dates.map(({ spotsTaken }) => spotsTaken)) });
  }

  const needsOtherSlot = changes.some((change) => isNews(change) || change.before.roomId !== change.after.roomId);
  if (needsOtherSlot) await requireNoClash(tx, studio, dates, rule);
}

async function applyChanges(tx: Transaction, studio: StudioRow, changes: Change[], note?: string): Promise<void> {
  for (const { after } of changes) {
    const { id, startsAt, endsAt, isMoved } = after;
    await updateSessions(tx.db, [id], { ...templateOf(after), startsAt, endsAt, isMoved });
  }
  for (const { after } of changes.filter(hasNewStart)) await takeBackEarlyCheckIns(tx, after);

  const news = changes.filter(isNews);
  await announceChange(
    tx,
    news.map(({ after }) => after.id),
    noteFrom(studio, note),
  );
  await tellTeachers(
    tx,
    studio,
    news.flatMap(({ before, after }) => [before, after]),
  );

  for (const { before, after } of changes) {
    if (after.capacity > before.capacity || after.priceCents < before.priceCents) await serveWaitlist(tx, after);
  }
}

export function editSession(context: Context, sessionId: string, edit: SessionEdit): Promise<Session> {
  const { scope, note, localStart, ...fields } = edit;

  return withLockedDates(context, sessionId, scope, async (tx, locked) => {
    const { studio, session, dates, rule } = locked;
    if (session.status === 'cancelled') throw new Refusal('session_cancelled');
    await admitTeacherAndRoom(tx, studio, fields);

    const changes = dates.map((before) => {
      const after = { ...before, ...fields, ...placementOf(before, locked, edit) };
      return { before, after: { ...after, endsAt: addMinutes(after.startsAt, after.durationMin) } };
    });

    let changedRule: RepeatRule | undefined;
    if (rule && scope === 'following') {
      const firstStart = localStart ? addLocalWeeks(localStart, -weekOf(session)) : rule.firstStart;
      changedRule = await saveRule(tx, studio, { ...rule, ...fields, firstStart });
    }

    await requirePossible(tx, studio, changes, changedRule);
    await applyChanges(tx, studio, changes, note);
    await indexSessionTitles(tx, studio);
    return getSession(tx, sessionId);
  });
}
