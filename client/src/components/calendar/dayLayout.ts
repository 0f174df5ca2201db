import { weekFrom } from '@eightcount/contract/rules/localDates';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { dateOf, localStartOf, timeOf } from '../../core/wallClock';

/** All that the grid needs of a session. */
export type GridSession = Pick<
  Session,
  'id' | 'title' | 'startsAt' | 'utcOffsetMin' | 'durationMin' | 'kind' | 'status' | 'isMoved'
> & { roomName?: string | null };

/** In minutes since midnight. */
interface Stretch<Item> {
  sessions: [Item, ...Item[]];
  start: number;
  end: number;
}

/** One session or, where too many overlap, several that show as a count. */
export interface Block<Item> extends Stretch<Item> {
  lane: number;
  laneCount: number;
}

/** A day, as wide as its busiest hour needs. */
export interface Column<Item> {
  day: string;
  blocks: Block<Item>[];
  left: number;
  width: number;
}

// With these, the smallest block holds a word such as "Contemporary", and is a 48 pt target.
export const HOUR_HEIGHT = 96;
const LANE_WIDTH = 96;
const SHORTEST_BLOCK_MIN = 30;

// As many as a phone shows at once.
const MAX_LANES = 3;
const CROWD_BLOCK_MIN = 60;
const USUAL_HOURS = { first: 8, last: 23 };

export const heightOf = (minutes: number): number => (minutes / 60) * HOUR_HEIGHT;

export const timeOfHour = (hour: number): string => `${String(hour % 24).padStart(2, '0')}:00`;

export function minuteOfDay(local: string): number {
  const [hours = 0, minutes = 0] = timeOf(local).split(':').map(Number);
  return hours * 60 + minutes;
}

function stretchOf<Item extends GridSession>(session: Item): Stretch<Item> {
  const start = minuteOfDay(localStartOf(session));
  return { sessions: [session], start, end: start + Math.max(session.durationMin, SHORTEST_BLOCK_MIN) };
}

/** Splits a day wherever nothing is going on. */
function toClusters<Item>(stretches: Stretch<Item>[]): Stretch<Item>[][] {
  const clusters: Stretch<Item>[][] = [];
  let busyUntil = 0;
  for (const stretch of stretches) {
    if (stretch.start >= busyUntil) clusters.push([]);
    clusters.at(-1)?.push(stretch);
    busyUntil = Math.max(busyUntil, stretch.end);
  }
  return clusters;
}

/** Room by room, so that two rooms keep their sides from hour to hour. */
function sideBySide<Item extends GridSession>(cluster: Stretch<Item>[]): Block<Item>[] {
  const roomOf = ({ sessions }: Stretch<Item>): string => sessions[0].roomName ?? '';
  const lanes: Stretch<Item>[][] = [];

  for (const room of [...new Set(cluster.map(roomOf))].sort()) {
    for (const stretch of cluster.filter((each) => roomOf(each) === room)) {
      const free = lanes.find((lane) => lane.every(({ start, end }) => end <= stretch.start || start >= stretch.end));
      if (free) free.push(stretch);
      else lanes.push([stretch]);
    }
  }
  return lanes
    .flatMap((stretches, lane) => stretches.map((stretch) => ({ ...stretch, lane, laneCount: lanes.length })))
    .sort((a, b) => a.start - b.start);
}

/** One block for all that start within an hour of its first. */
function collapsed<Item>(cluster: Stretch<Item>[]): Block<Item>[] {
  const clusterEnd = Math.max(...cluster.map(({ end }) => end));
  const blocks: Block<Item>[] = [];
  for (const { sessions, start } of cluster) {
    const last = blocks.at(-1);
    const end = Math.min(start + CROWD_BLOCK_MIN, clusterEnd);
    if (last && start < last.end) last.sessions.push(...sessions);
    else blocks.push({ sessions: [...sessions], start, end, lane: 0, laneCount: 1 });
  }
  return blocks;
}

/** Places one day's sessions so that no block covers another. */
export function layOutDay<Item extends GridSession>(sessions: Item[]): Block<Item>[] {
  const stretches = sessions.map(stretchOf).sort((a, b) => a.start - b.start);
  return toClusters(stretches).flatMap((cluster) => {
    const blocks = sideBySide(cluster);
    return blocks.some(({ lane }) => lane >= MAX_LANES) ? collapsed(cluster) : blocks;
  });
}

/** Sessions outside the week are left out. */
export function layOutWeek<Item extends GridSession>(sessions: Item[], monday: string): Column<Item>[] {
  const byDay = new Map(weekFrom(monday).map((day): [string, Item[]] => [day, []]));
  for (const session of sessions) byDay.get(dateOf(localStartOf(session)))?.push(session);

  const columns: Column<Item>[] = [];
  let left = 0;
  for (const [day, ofDay] of byDay) {
    const blocks = layOutDay(ofDay);
    const width = LANE_WIDTH * Math.max(1, ...blocks.map(({ laneCount }) => laneCount));
    columns.push({ day, blocks, left, width });
    left += width;
  }
  return columns;
}

/** The hours that the grid shows. A night that runs past midnight stays with the day when it began. */
export function hoursOf(columns: Column<GridSession>[]): number[] {
  const blocks = columns.flatMap((column) => column.blocks);
  const first = Math.min(USUAL_HOURS.first, ...blocks.map(({ start }) => Math.floor(start / 60)));
  const last = Math.max(USUAL_HOURS.last, ...blocks.map(({ end }) => Math.ceil(end / 60)));
  return Array.from({ length: last - first }, (_, index) => first + index);
}
