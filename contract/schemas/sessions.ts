import { z } from 'zod';
import { cents, id, instant, localDate, localDateTime, pageQuery, text } from './common';
import { studioSummary } from './studios';
import { styleId } from './styles';
import { person } from './users';

export const level = z.enum(['beginner', 'intermediate', 'advanced', 'open']);
export type Level = z.output<typeof level>;

export const sessionKind = z.enum(['class', 'workshop', 'event']);
export type SessionKind = z.output<typeof sessionKind>;

const sessionStatus = z.enum(['scheduled', 'cancelled', 'completed']);
export type SessionStatus = z.output<typeof sessionStatus>;

export const session = z.object({
  id,
  studioId: id,
  teacherId: id.nullable(),
  roomId: id.nullable(),
  repeatRuleId: id.nullable(),
  title: z.string(),
  styleId,
  level,
  kind: sessionKind,
  startsAt: instant,
  timezone: z.string(),
  /** The studio's offset at `startsAt`, so that a phone needs no zone data. */
  utcOffsetMin: z.int(),
  durationMin: z.int(),
  capacity: z.int(),
  spotsLeft: z.int(),
  priceCents: z.int(),
  currency: z.string(),
  cancelWindowHours: z.int(),
  status: sessionStatus,
  isPublic: z.boolean(),
  isMoved: z.boolean(),
  roomName: z.string().nullable(),
  studio: studioSummary,
  teacher: person.nullable(),
});
export type Session = z.output<typeof session>;

export const MAX_DURATION_MIN = 480;

export const sessionFields = z.object({
  title: text(100).min(1),
  styleId,
  level,
  kind: sessionKind,
  localStart: localDateTime,
  durationMin: z.int().min(15).max(MAX_DURATION_MIN),
  capacity: z.int().min(1).max(500),
  priceCents: cents,
  isPublic: z.boolean(),
  teacherId: id.nullish(),
  roomId: id.nullish(),
});
export type SessionFields = z.output<typeof sessionFields>;

export const newSession = sessionFields.extend({ repeatsWeekly: z.boolean(), repeatsUntil: localDate.nullish() });
export type NewSession = z.output<typeof newSession>;

/** One date, or that date and the rest of its series. */
export const scope = z.enum(['this', 'following']);
export type Scope = z.output<typeof scope>;

/** For those who are booked. */
const note = text(500).optional();

/** What is left out stays as each date has it. */
export const sessionEdit = sessionFields.extend({ scope, note }).partial();
export type SessionEdit = z.output<typeof sessionEdit>;

export const sessionCancellation = z.object({ scope: scope.optional(), note });
export type SessionCancellation = z.output<typeof sessionCancellation>;

/** What a cancellation would do. */
export const impact = z.object({
  sessions: z.int(),
  people: z.int(),
  refunds: z.int(),
  refundCents: z.int(),
  credits: z.int(),
});
export type Impact = z.output<typeof impact>;

export const seriesEnd = z.object({ repeatsUntil: localDate.nullable() });
export type SeriesEnd = z.output<typeof seriesEnd>;

/** Days on a studio's own calendar, both included. */
export const dayRange = z.object({ firstDay: localDate, lastDay: localDate });
export type DayRange = z.output<typeof dayRange>;

export const closure = dayRange.extend({ id });
export type Closure = z.output<typeof closure>;

export const newClosure = dayRange.extend({ note });
export type NewClosure = z.output<typeof newClosure>;

export const scheduleQuery = pageQuery.extend(dayRange.shape);
export type ScheduleQuery = z.output<typeof scheduleQuery>;

export const teachingQuery = pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') });
export type TeachingQuery = z.output<typeof teachingQuery>;
