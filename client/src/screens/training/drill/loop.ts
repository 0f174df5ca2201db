import { MIN_LOOP_SEC } from '@eightcount/contract/schemas/training';
import { clamp } from '../../../core/clamp';

export const STEP_SEC = 2;
export const NUDGE_SEC = 0.1;

export interface Span {
  startSec: number;
  endSec: number;
}

/** A and B. */
export type Marker = keyof Span;

/** Also rounds to milliseconds, which is what Android seeks by, so that sums of tenths stay exact. */
export function clampSec(second: number, min: number, max: number): number {
  return clamp(Math.round(second * 1000) / 1000, min, max);
}

/** The nearest loop that is long enough and lies within the video. */
export function fitLoop({ startSec, endSec }: Span, durationSec: number): Span {
  const start = clampSec(Math.min(startSec, durationSec - MIN_LOOP_SEC), 0, durationSec);
  return { startSec: start, endSec: clampSec(Math.max(endSec, start + MIN_LOOP_SEC), 0, durationSec) };
}

/** For a drag or a nudge: the marker stops short of the other one. */
export function moveMarker(loop: Span, marker: Marker, toSec: number, durationSec: number): Span {
  const second = marker === 'startSec' ? Math.min(toSec, loop.endSec - MIN_LOOP_SEC) : toSec;
  return fitLoop({ ...loop, [marker]: second }, durationSec);
}

/** For "set it here": if the other marker is in the way, that one goes to its end of the video. */
export function placeMarker(loop: Span, marker: Marker, atSec: number, durationSec: number): Span {
  const room = {
    startSec: atSec < loop.startSec ? 0 : loop.startSec,
    endSec: atSec > loop.endSec - MIN_LOOP_SEC ? durationSec : loop.endSec,
  };
  return moveMarker(room, marker, atSec, durationSec);
}

export function isWithin({ startSec, endSec }: Span, second: number): boolean {
  return startSec <= second && second < endSec;
}

export function isSameSpan(a: Span, b: Span | null): boolean {
  return a.startSec === b?.startSec && a.endSec === b.endSec;
}
