import { z } from 'zod';
import { id, instant, localDate, text } from './common';

const entryType = z.enum(['class', 'practice', 'note']);
export type EntryType = z.output<typeof entryType>;

/** Enough of a video to recognise it and open it. */
export const videoGlimpse = z.object({ id, caption: z.string(), thumbnailUrl: z.string().nullable() });
export type VideoGlimpse = z.output<typeof videoGlimpse>;

export const progressEntry = z.object({
  id,
  userId: id,
  type: entryType,
  sessionId: id.nullable(),
  videoId: id.nullable(),
  minutes: z.int(),
  rating: z.int().nullable(),
  note: z.string().nullable(),
  at: instant,
  session: z.object({ title: z.string(), studioName: z.string() }).nullable(),
  /** The video that was practised, or those linked to the class, as far as they can still be watched. */
  videos: z.array(videoGlimpse),
});
export type ProgressEntry = z.output<typeof progressEntry>;

export const progressSummary = z.object({
  streakWeeks: z.int(),
  hasEntryThisWeek: z.boolean(),
  classesAttended: z.int(),
  videosPractised: z.int(),
  practiceMinutes: z.int(),
  /** The latest weeks, ending with this one. */
  weeks: z.array(z.object({ monday: localDate, classes: z.int() })),
});
export type ProgressSummary = z.output<typeof progressSummary>;

export const MAX_PRACTICE_SEC = 12 * 60 * 60;

/** The phone makes the id, so that sending a practice again adds nothing. */
export const newPractice = z.object({
  id,
  videoId: id,
  seconds: z.int().min(0).max(MAX_PRACTICE_SEC),
  at: instant.optional(),
});
export type NewPractice = z.output<typeof newPractice>;

export const MAX_RATING = 5;

export const noteFields = z.object({ note: text(1000).min(1), rating: z.int().min(1).max(MAX_RATING) });
export type NoteFields = z.output<typeof noteFields>;
