import { z } from 'zod';
import { bookingStatus, payMethod, type BookingStatus } from './bookings';
import { id, instant, text } from './common';
import { session } from './sessions';
import { person } from './users';

/** The statuses that the door moves a ticket between. */
export type Attendance = Extract<BookingStatus, 'confirmed' | 'attended' | 'no_show'>;

/** A booking as staff see it: with no QR token and no e-mail address. */
export const rosterEntry = z.object({
  id,
  userId: id,
  sessionId: id,
  status: bookingStatus,
  payMethod,
  subscriptionId: id.nullable(),
  createdAt: instant,
  checkedInAt: instant.nullable(),
  /** They have attended no earlier session at this studio. */
  isFirstTimer: z.boolean(),
  dancer: person,
});
export type RosterEntry = z.output<typeof rosterEntry>;

const doorObstacle = z.enum(['check_in_not_allowed', 'check_in_too_early', 'check_in_too_late']);
export type DoorObstacle = z.output<typeof doorObstacle>;

/** It comes whole, so that the door can count and search it. The waitlist is in the order of its line. */
export const roster = z.object({
  items: z.array(rosterEntry),
  nextCursor: z.null(),
  session,
  isOwner: z.boolean(),
  /** These two go by the server's clock, which is the one that decides. */
  canScan: z.boolean(),
  whyListIsClosed: doorObstacle.nullable(),
});
export type Roster = z.output<typeof roster>;

// The most that any QR code holds.
const MAX_QR_TEXT_LENGTH = 7089;

export const checkInRequest = z.union([z.object({ qrToken: text(MAX_QR_TEXT_LENGTH) }), z.object({ bookingId: id })]);
export type CheckInRequest = z.output<typeof checkInRequest>;

export const checkInParams = z.object({ id, bookingId: id });

/** Without a pass, the client comes as a free guest. */
export const walkIn = z.object({ userId: id, subscriptionId: id.nullable() });
export type WalkIn = z.output<typeof walkIn>;

export const attendeeMessage = z.object({ text: text(500).min(1) });
export type AttendeeMessage = z.output<typeof attendeeMessage>;

export const sentMessage = z.object({ recipients: z.int() });
export type SentMessage = z.output<typeof sentMessage>;
