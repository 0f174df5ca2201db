import { z } from 'zod';
import { currency, email, id, instant, latitude, longitude, text, timezone } from './common';
import { person } from './users';

export const studioSummary = z.object({
  id,
  name: z.string(),
  pictureUrl: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type StudioSummary = z.output<typeof studioSummary>;

export const studio = studioSummary.extend({
  ownerId: id,
  bio: z.string(),
  timezone: z.string(),
  /** The studio's offset right now. A session carries the offset of its own date. */
  utcOffsetMin: z.int(),
  currency: z.string(),
  cancelWindowHours: z.int(),
  createdAt: instant,
});
export type Studio = z.output<typeof studio>;

/** As its owner sees it. The payout account is a billing adapter's to set. */
export const ownStudio = studio.extend({ payoutAccountId: z.string().nullable() });
export type OwnStudio = z.output<typeof ownStudio>;

export const DEFAULT_CANCEL_WINDOW_HOURS = 12;

export const studioFields = z.object({
  name: text(80).min(1),
  bio: text(1000),
  address: text(200).min(1),
  lat: latitude,
  lng: longitude,
  timezone,
  currency,
  cancelWindowHours: z.int().min(0).max(336),
});

export const newStudio = studioFields.extend({
  bio: studioFields.shape.bio.default(''),
  cancelWindowHours: studioFields.shape.cancelWindowHours.default(DEFAULT_CANCEL_WINDOW_HOURS),
});
export type NewStudio = z.output<typeof newStudio>;

export const studioChanges = studioFields.partial();
export type StudioChanges = z.output<typeof studioChanges>;

export const namedCurrency = z.object({ code: z.string(), name: z.string() });
export type NamedCurrency = z.output<typeof namedCurrency>;

export const room = z.object({ id, name: z.string() });
export type Room = z.output<typeof room>;

export const roomFields = z.object({ name: text(60).min(1) });
export type RoomFields = z.output<typeof roomFields>;

const teacherStatus = z.enum(['invited', 'active']);

/** As the studio sees it: the address that it typed while invited, and the teacher once they accept. */
export const studioTeacher = z.object({
  id,
  studioId: id,
  teacherId: id.nullable(),
  status: teacherStatus,
  email: z.string().nullable(),
  teacher: person.nullable(),
  canCheckIn: z.boolean(),
});
export type StudioTeacher = z.output<typeof studioTeacher>;

/** The same, as the teacher sees it. */
export const invitation = z.object({ id, status: teacherStatus, studio: studioSummary, canCheckIn: z.boolean() });
export type Invitation = z.output<typeof invitation>;

export const newInvitation = z.object({ email });
export const teacherRights = studioTeacher.pick({ canCheckIn: true });
export type TeacherRights = z.output<typeof teacherRights>;
