import { z } from 'zod';
import { Unreadable, type Problem, type ProblemCode } from './problems';
import type { Table } from './table';

interface OnLine {
  line: number;
}

export interface Reading<Row> {
  rows: Row[];
  problems: Problem[];
}

/** Reads a cell's text, then checks the value by the rule that the form has for it. */
export function cell<Value>(
  read: (text: string) => Value | Unreadable,
  rule: z.ZodType = z.unknown(),
): z.ZodType<Value, string> {
  const reader = z.string().transform((text, context): unknown => {
    const value = read(text);
    if (value instanceof Unreadable) context.addIssue({ code: 'custom', params: { flaw: value } });
    return value;
  });
  return reader.pipe(rule) as z.ZodType<Value, string>;
}

function flawOf(issue: z.core.$ZodIssue, text: string): Unreadable {
  if (text === '') return new Unreadable('empty');
  if (issue.code === 'custom' && issue.params?.flaw instanceof Unreadable) return issue.params.flaw;
  if (issue.code === 'too_small') return new Unreadable('too_small', { limit: issue.minimum });
  if (issue.code === 'too_big')
    return new Unreadable(issue.origin === 'string' ? 'too_long' : 'too_big', { limit: issue.maximum });
  return new Unreadable(issue.code === 'invalid_format' && issue.format === 'email' ? 'not_an_email' : 'invalid');
}

/** Gives the rows that are sound, and one problem for each cell that isn't. */
export function readRows<Column extends string, Row>(
  table: Table<Column>,
  requiredColumns: NoInfer<Column>[],
  schema: z.ZodType<Row>,
): Reading<Row & OnLine> {
  const missing = requiredColumns.filter((column) => table.headings[column] === undefined);
  if (missing.length > 0) {
    return {
      rows: [],
      problems: missing.map((column) => ({ line: table.headerLine, code: 'column_missing', values: { column } })),
    };
  }

  const reading: Reading<Row & OnLine> = { rows: [], problems: [...table.problems] };
  for (const { line, cells } of table.rows) {
    const result = schema.safeParse(cells);
    if (result.success) reading.rows.push({ ...result.data, line });

    const issueByColumn = new Map(result.error?.issues.map((issue) => [issue.path[0] as Column, issue]));
    for (const [column, issue] of issueByColumn) {
      const { code, values } = flawOf(issue, cells[column]);
      const value = cells[column].replace(/^(.{60}).+/u, '$1…');
      reading.problems.push({ line, code, values: { ...values, column: table.headings[column], value } });
    }
  }
  return reading;
}

/** Makes a problem of each row that has the key of an earlier one. */
export function withoutRepeats<Row extends OnLine>(
  reading: Reading<Row>,
  code: ProblemCode,
  keyOf: (row: Row) => string,
): Reading<Row> {
  const firstRows = new Map<string, Row>();
  const problems = [...reading.problems];
  for (const row of reading.rows) {
    const first = firstRows.get(keyOf(row));
    if (first) problems.push({ line: row.line, code, values: { otherLine: first.line } });
    else firstRows.set(keyOf(row), row);
  }
  return { rows: [...firstRows.values()], problems };
}
