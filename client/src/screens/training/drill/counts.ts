import { MIN_LOOP_SEC, TEMPO_RANGE, type Counts } from '@eightcount/contract/schemas/training';
import { clamp } from '../../../core/clamp';
import { fitLoop, type Span } from './loop';

const MIN_TAPS = 4;
const LONGEST_BEAT_SEC = 60 / TEMPO_RANGE.minBpm;
// A player that is sent to a count may land a moment before it.
const SEEK_ERROR_SEC = 0.01;

function beatsSinceFirstOne({ bpm, firstOneSec }: Counts, second: number): number {
  return Math.floor(((second + SEEK_ERROR_SEC - firstOneSec) * bpm) / 60);
}

/** `index` is 0 for the first eight-count. */
function startOfEight({ bpm, firstOneSec }: Counts, index: number): number {
  return firstOneSec + (index * 8 * 60) / bpm;
}

/** From 1 to 8, or null in the lead-in. */
export function countAt(counts: Counts, second: number): number | null {
  const beats = beatsSinceFirstOne(counts, second);
  return beats < 0 ? null : (beats % 8) + 1;
}

/** Which eight-count is playing: from 1, or 0 in the lead-in. */
export function eightAt(counts: Counts, second: number): number {
  return Math.max(0, Math.floor(beatsSinceFirstOne(counts, second) / 8) + 1);
}

export function everyOne(counts: Counts, durationSec: number): number[] {
  return Array.from({ length: eightAt(counts, durationSec) }, (_, index) => startOfEight(counts, index));
}

export function nextOne(counts: Counts, second: number): number {
  return startOfEight(counts, eightAt(counts, second));
}

/** The 1 of this eight-count or, during its first two counts, of the one before, so that a second tap goes further. */
export function previousOne(counts: Counts, second: number): number {
  const index = Math.floor((beatsSinceFirstOne(counts, second) - 2) / 8);
  return index < 0 ? 0 : startOfEight(counts, index);
}

/** So many whole eight-counts, from the one that is playing. */
export function loopOfEights(counts: Counts, second: number, eights: number, durationSec: number): Span {
  const first = Math.max(0, eightAt(counts, second) - 1);
  return fitLoop({ startSec: startOfEight(counts, first), endSec: startOfEight(counts, first + eights) }, durationSec);
}

function beatsIn({ bpm }: Counts, { startSec, endSec }: Span): number {
  return Math.round(((endSec - startSec) * bpm) / 60);
}

/** How many eight-counts a loop holds, or null unless it holds whole ones from a 1. */
export function eightsIn(counts: Counts, loop: Span): number | null {
  const eights = beatsIn(counts, loop) / 8;
  return Number.isInteger(eights) && countAt(counts, loop.startSec) === 1 ? eights : null;
}

/** Moves a loop to the eight-count before or after the one in which it begins. On the last one it stays. */
export function shiftByEight(counts: Counts, loop: Span, direction: 1 | -1, durationSec: number): Span {
  const startSec = startOfEight(counts, eightAt(counts, loop.startSec) - 1 + direction);
  if (startSec > durationSec - MIN_LOOP_SEC) return loop;
  return loopOfEights(counts, startSec, Math.ceil(beatsIn(counts, loop) / 8), durationSec);
}

/** Taps are positions in the video, so any speed gives the same tempo. A rest or a jump begins a new run. */
export function addTap(taps: number[], second: number): number[] {
  const gap = second - (taps.at(-1) ?? second);
  return gap > 0 && gap <= LONGEST_BEAT_SEC ? [...taps, second] : [second];
}

export function clampTempo(bpm: number): number {
  return clamp(bpm, TEMPO_RANGE.minBpm, TEMPO_RANGE.maxBpm);
}

/** Whole beats a minute, from the line that fits the taps best, or null while they are too few. */
export function tempoOf(taps: number[]): number | null {
  if (taps.length < MIN_TAPS) return null;

  const middle = (taps.length - 1) / 2;
  const covariance = taps.reduce((sum, second, index) => sum + (index - middle) * second, 0);
  const variance = taps.reduce((sum, _, index) => sum + (index - middle) ** 2, 0);
  return clampTempo(Math.round((60 * variance) / covariance));
}
