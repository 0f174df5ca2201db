import { z } from 'zod';
import { cents, id, instant, localDateTime, text } from './common';
import { studioSummary } from './studios';
import { styleId } from './styles';
import { person } from './users';

export const level = z.enum(['beginner', 'intermediate', 'advanced', 'open']);
export type Level = z.output<typeof level>;

export const sessionKind = z.enum(['class', 'workshop', 'event']);
export type SessionKind = z.output<typeof sessionKind>;

export const sessionStatus = z.enum(['scheduled', 'cancelled', 'completed']);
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

export const newSession = z.object({
  title: text(100).min(1),
  styleId,
  level,
  kind: sessionKind,
  localStart: localDateTime,
  durationMin: z.int().min(15).max(480),
  capacity: z.int().min(1).max(500),
  priceCents: cents,
  isPublic: z.boolean(),
  repeatsWeekly: z.boolean(),
  teacherId: id.nullish(),
  roomId: id.nullish(),
});
export type NewSession = z.output<typeof newSession>;
