import { z } from 'zod';

/** In lower case, as PostgreSQL gives it back, so that ids can be compared. */
export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });

/** A moment, in UTC. */
export const instant = z.iso.datetime();

const isThisCentury = (value: string): boolean => value.startsWith('20');

/** A day on some wall calendar: `2027-03-23`. */
export const localDate = z.iso.date().refine(isThisCentury);

/** A time on a studio's wall clock: `2027-03-23T19:00`. */
export const localDateTime = z.iso.datetime({ local: true, precision: -1 }).length(16).refine(isThisCentury);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value));
}

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Whole minor units of a studio's currency. */
export const cents = z.int().min(0).max(100_000_000);
export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

/** Only the form is checked here: phones lack zone data, so the server checks that the zone exists. */
export const timezone = z.string().regex(/^[A-Za-z][\w+\-/]{1,63}$/);

/** A number in a query string. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number> {
  return z.coerce.number<number>().pipe(schema);
}

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: queryNumber(z.int().min(1).max(100)).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** Values for the sentence that the app shows. */
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ErrorReply = z.output<typeof errorReply>;
export type ErrorDetails = NonNullable<ErrorReply['details']>;
