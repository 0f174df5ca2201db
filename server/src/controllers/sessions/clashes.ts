import { overlaps } from '@eightcount/contract/rules/schedule';
import { MAX_DURATION_MIN } from '@eightcount/contract/schemas/sessions';
import { compareAsc, max, min, subMinutes } from 'date-fns';
import { Refusal } from '../../core/refusal';
import { toWallClock } from '../../core/time';
import type { Transaction } from '../../core/transaction';
import { listSeriesUsing, listSlotsUsing, type Slot } from '../../queries/sessions/occupancy';
import type { RepeatRule } from '../../queries/sessions/series';
import type { StudioRow } from '../../queries/studios/studios';
import { lockName } from '../../queries/system/locks';
import { unmadeDateNear } from './dates';

const RESOURCES = ['roomId', 'teacherId'] as const;
type Resource = (typeof RESOURCES)[number];

interface Clash {
  over: Resource;
  wanted: Slot;
  other: Slot;
}

function clashesBetween(wanted: Slot | undefined, other: Slot | undefined): Clash[] {
  if (!wanted || !other || wanted === other || !overlaps(wanted, other)) return [];
  const shared = RESOURCES.filter((resource) => wanted[resource] !== null && wanted[resource] === other[resource]);
  return shared.map((over) => ({ over, wanted, other }));
}

function idsOf(resource: Resource, users: Pick<Slot, Resource>[]): string[] {
  return [...new Set(users.flatMap((user) => user[resource] ?? []))].sort();
}

/**
 * What stands in the way of some dates, soonest first. A series also holds the dates that it has yet to make,
 * and with `rule`, which must be saved already, those dates are checked too. Lock the studio first.
 */
export async function findClashes(tx: Transaction, dates: Slot[], rule?: RepeatRule): Promise<Clash[]> {
  const users = rule ? [...dates, rule] : dates;
  const resources = { roomIds: idsOf('roomId', users), teacherIds: idsOf('teacherId', users) };
  if (resources.roomIds.length + resources.teacherIds.length === 0) return [];

  // The studio's lock covers its rooms, but another studio may be booking the same teacher.
  for (const teacherId of resources.teacherIds) await lockName(tx.db, `schedule-of:${teacherId}`);

  const allSeries = await listSeriesUsing(tx.db, resources);
  const ownSeries = allSeries.find(({ id }) => id === rule?.id);
  const stored = await listSlotsUsing(tx.db, resources, {
    startsAfter: subMinutes(min(dates.map(({ startsAt }) => startsAt)), MAX_DURATION_MIN),
    startsBefore: ownSeries ? undefined : max(dates.map(({ endsAt }) => endsAt)),
  });
  const others = stored.filter((slot) => !dates.some(({ id }) => id === slot.id));

  const ofDates = dates.flatMap((date) => {
    const unmade = allSeries.map((series) => unmadeDateNear(series, date.startsAt));
    return [...others, ...dates, ...unmade].flatMap((other) => clashesBetween(date, other));
  });
  const ofUnmade = ownSeries
    ? others.flatMap((other) => clashesBetween(unmadeDateNear(ownSeries, other.startsAt), other))
    : [];
  return [...ofDates, ...ofUnmade].sort((a, b) => compareAsc(a.wanted.startsAt, b.wanted.startsAt));
}

export async function requireNoClash(
  tx: Transaction,
  studio: StudioRow,
  dates: Slot[],
  rule?: RepeatRule,
): Promise<void> {
  const [clash] = await findClashes(tx, dates, rule);
  if (!clash) return;

  const { over, wanted, other } = clash;
  // Of another studio's session, not even the time is given away.
  if (other.studioId !== studio.id) {
    throw new Refusal('teacher_busy', { localStart: toWallClock(wanted.startsAt, studio.timezone) });
  }
  throw new Refusal(over === 'roomId' ? 'room_clash' : 'teacher_clash', {
    localStart: toWallClock(other.startsAt, studio.timezone),
    title: other.title,
  });
}
