import { MAX_VIDEO_SEC } from '@eightcount/contract/rules/videos';
import { clamp } from './clamp';

export const MIN_TRIM_SEC = 1;

/** The part of a picked video that is posted. */
export interface Trim {
  startSec: number;
  endSec: number;
}

export function firstTrim(durationSec: number): Trim {
  return { startSec: 0, endSec: Math.min(durationSec, MAX_VIDEO_SEC) };
}

/** An edge stops short of the other one, and pulls it along where the part would grow too long. */
export function moveEdge(trim: Trim, edge: keyof Trim, seconds: number, durationSec: number): Trim {
  if (edge === 'startSec') {
    const startSec = clamp(seconds, 0, trim.endSec - MIN_TRIM_SEC);
    return { startSec, endSec: Math.min(trim.endSec, startSec + MAX_VIDEO_SEC) };
  }
  const endSec = clamp(seconds, trim.startSec + MIN_TRIM_SEC, durationSec);
  return { startSec: Math.max(trim.startSec, endSec - MAX_VIDEO_SEC), endSec };
}
