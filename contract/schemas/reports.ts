import { z } from 'zod';
import { id, instant, localDate, localDateTime } from './common';
import { videoGlimpse } from './progress';

export const MAX_RANGE_DAYS = 366;

/** Whole days on the studio's calendar, the first and the last included. */
export const dateRange = z.object({ from: localDate, to: localDate });
export type DateRange = z.output<typeof dateRange>;

export const exportKind = z.enum(['rosters', 'attendance', 'clients', 'payments', 'teaching']);
export type ExportKind = z.output<typeof exportKind>;

export const exportParams = z.object({ id, kind: exportKind });

/** Excel expects semicolons between cells wherever decimals have a comma. */
export const separator = z.enum(['comma', 'semicolon']);
export type Separator = z.output<typeof separator>;

/** Without a separator, the caller's language decides. */
export const exportQuery = dateRange.extend({ separator: separator.optional() });
export type ExportQuery = z.output<typeof exportQuery>;

const turnout = z.object({
  sessions: z.int(),
  capacity: z.int(),
  tickets: z.int(),
  attended: z.int(),
  noShows: z.int(),
  lateCancellations: z.int(),
  /** Dancers who joined a waitlist, whether or not they got a spot. */
  waitlisted: z.int(),
});
export type Turnout = z.output<typeof turnout>;

/** The sessions that share a title, a weekday and a time. */
const classTurnout = turnout.extend({ title: z.string(), lastLocalStart: localDateTime });
export type ClassTurnout = z.output<typeof classTurnout>;

const periodFigures = z.object({
  paidCents: z.int(),
  refundedCents: z.int(),
  netCents: z.int(),
  newDancers: z.int(),
  returningDancers: z.int(),
});
export type PeriodFigures = z.output<typeof periodFigures>;

export const insights = periodFigures.extend({
  currency: z.string(),
  turnout,
  /** Fullest first. */
  classes: z.array(classTurnout),
  periodLength: z.enum(['week', 'month']),
  periods: z.array(periodFigures.extend({ from: localDate })),
});
export type Insights = z.output<typeof insights>;

export const videoFigures = videoGlimpse.extend({
  createdAt: instant,
  creatorName: z.string(),
  dancersPractised: z.int(),
  bookings: z.int(),
  attended: z.int(),
});
export type VideoFigures = z.output<typeof videoFigures>;
