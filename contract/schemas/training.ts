import { z } from 'zod';
import { id, text } from './common';

export const MIN_LOOP_SEC = 1;
export const MAX_SECTIONS = 50;
export const TEMPO_RANGE = { minBpm: 40, maxBpm: 240 };

/** A position in a video. The server checks it against that video's length. */
export const videoSecond = z.number().min(0);

export const sectionName = z.object({ label: text(40).min(1) });
export type SectionName = z.output<typeof sectionName>;

export const newSection = sectionName
  .extend({ startSec: videoSecond, endSec: videoSecond })
  // In milliseconds, since 2.3 - 1.3 is a little less than 1.
  .refine(({ startSec, endSec }) => Math.round((endSec - startSec) * 1000) >= MIN_LOOP_SEC * 1000, {
    path: ['endSec'],
  });
export type NewSection = z.output<typeof newSection>;

export const videoSection = z.object({ id, label: z.string(), startSec: z.number(), endSec: z.number() });
export type VideoSection = z.output<typeof videoSection>;

/** The music's tempo, and where its first eight-count begins. */
export const counts = z.object({
  bpm: z.number().min(TEMPO_RANGE.minBpm).max(TEMPO_RANGE.maxBpm),
  firstOneSec: videoSecond,
});
export type Counts = z.output<typeof counts>;

const breakdown = z.object({ sections: z.array(videoSection), counts: counts.nullable() });
export type Breakdown = z.output<typeof breakdown>;

export const breakdowns = z.object({
  own: breakdown,
  /** The creator's, once published. Null for the creator, to whom it is `own`. */
  teacher: breakdown.nullable(),
  isPublished: z.boolean(),
});
export type Breakdowns = z.output<typeof breakdowns>;
