import { z } from 'zod';
import { bookingStatus, payMethod } from './bookings';
import { email, id, instant, localDate, pageQuery, text } from './common';
import { creditCount, MAX_CREDITS, pass, passName, planKind } from './plans';
import { studioSummary } from './studios';
import { person } from './users';

/** Someone who booked at a studio or held one of its passes. */
export const client = person.extend({
  /** Only an address that the studio typed itself, for a pass that this person accepted. */
  typedEmail: z.string().nullable(),
  clientSince: instant,
  /** Sessions attended at this studio. */
  visitCount: z.int(),
  lastVisitAt: instant.nullable(),
  /** Their passes at this studio that haven't ended. */
  passes: z.array(pass),
});
export type Client = z.output<typeof client>;

export const clientsQuery = pageQuery.extend({ q: text(254).default('') });
export type ClientsQuery = z.output<typeof clientsQuery>;

export const visit = z.object({
  id,
  sessionId: id,
  title: z.string(),
  startsAt: instant,
  utcOffsetMin: z.int(),
  status: bookingStatus,
  payMethod,
});
export type Visit = z.output<typeof visit>;

const reason = text(200).min(1);

/** The phone makes it, so that saving again after a lost reply adds nothing. */
const saveId = id.optional();

export const newClientPass = z.object({
  id: saveId,
  kind: planKind,
  name: passName,
  credits: creditCount.nullable(),
  /** The last day that the pass works, on the studio's calendar. */
  endsOn: localDate,
  reason,
});
export type NewClientPass = z.output<typeof newClientPass>;

export const newGrant = newClientPass.extend({ email, clientName: text(100).min(1) });
export type NewGrant = z.output<typeof newGrant>;

export const creditAdjustment = z.object({
  id: saveId,
  delta: z
    .int()
    .min(-MAX_CREDITS)
    .max(MAX_CREDITS)
    .refine((delta) => delta !== 0),
  reason,
});
export type CreditAdjustment = z.output<typeof creditAdjustment>;

const grantedPass = pass.pick({
  id: true,
  kind: true,
  name: true,
  note: true,
  credits: true,
  periodEnd: true,
  utcOffsetMin: true,
  createdAt: true,
});

/** A pass that waits for its person, as the studio sees it: only what the studio typed. */
export const waitingGrant = grantedPass.extend({ email: z.string(), clientName: z.string() });
export type WaitingGrant = z.output<typeof waitingGrant>;

/** The same, as that person sees it. */
export const offeredGrant = grantedPass.extend({ studio: studioSummary });
export type OfferedGrant = z.output<typeof offeredGrant>;
