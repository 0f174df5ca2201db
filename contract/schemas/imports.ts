import { z } from 'zod';
import { level } from './sessions';
import { styleId } from './styles';

export const IMPORT_UPLOAD = { contentType: 'text/csv', maxBytes: 5 * 1024 * 1024 } as const;
export const MAX_IMPORT_ROWS = { timetable: 1_000, clients: 20_000 };
export type ImportKind = keyof typeof MAX_IMPORT_ROWS;

export const importQuery = z.object({ preview: z.enum(['true', 'false']).default('false') });

/** As a spreadsheet numbers its rows. */
const line = z.int();

/** Worded by the server, in the owner's language. */
const importProblem = z.object({ line, code: z.string(), message: z.string() });
export type ImportProblem = z.output<typeof importProblem>;

export const importedClass = z.object({
  line,
  /** A `known` class is on the schedule already, and is left as it is. */
  status: z.enum(['new', 'known']),
  title: z.string(),
  styleId,
  level,
  /** Monday is 1. */
  weekday: z.int(),
  startTime: z.string(),
  durationMin: z.int(),
  capacity: z.int(),
  priceCents: z.int(),
  room: z.string().nullable(),
  teacher: z.string().nullable(),
});
export type ImportedClass = z.output<typeof importedClass>;

export const importedClient = z.object({
  line,
  /** Only a `new` client gets a pass: a `known` one has theirs, and the others have nothing left to carry over. */
  status: z.enum(['new', 'known', 'used_up', 'expired']),
  name: z.string(),
  email: z.string(),
  /** Null means unlimited. */
  credits: z.int().nullable(),
  validUntil: z.string().nullable(),
});
export type ImportedClient = z.output<typeof importedClient>;

export interface ImportResult<Row> {
  /** False for a preview, and whenever there is a problem. */
  isSaved: boolean;
  /** The rows that could be read. */
  rows: Row[];
  problems: ImportProblem[];
}

export function importResultOf<Row>(row: z.ZodType<Row>): z.ZodType<ImportResult<Row>> {
  return z.object({ isSaved: z.boolean(), rows: z.array(row), problems: z.array(importProblem) });
}
