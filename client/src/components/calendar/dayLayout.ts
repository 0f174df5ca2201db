import type { Session } from '@eightcount/contract/schemas/sessions';
import { localStartOf, timeOf } from '../../core/wallClock';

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

export const HOUR_HEIGHT = 72;

// A shorter block could be neither read nor hit.
const SHORTEST_BLOCK_MIN = 30;
const CROWD_BLOCK_MIN = 60;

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

function sideBySide<Item>(cluster: Stretch<Item>[]): Block<Item>[] {
  const laneEnds: number[] = [];
  const placed = cluster.map((stretch) => {
    const freeLane = laneEnds.findIndex((end) => end <= stretch.start);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = stretch.end;
    return { ...stretch, lane };
  });
  return placed.map((block) => ({ ...block, laneCount: laneEnds.length }));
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
export function layOutDay<Item extends GridSession>(sessions: Item[], maxLanes: number): Block<Item>[] {
  const stretches = sessions.map(stretchOf).sort((a, b) => a.start - b.start);
  return toClusters(stretches).flatMap((cluster) => {
    const blocks = sideBySide(cluster);
    return blocks.some(({ lane }) => lane >= maxLanes) ? collapsed(cluster) : blocks;
  });
}
