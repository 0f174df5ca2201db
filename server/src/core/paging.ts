import { id, type Page } from '@eightcount/contract/schemas/common';
import { Refusal } from './refusal';

/** A row's place in a list that is ordered by a time, then by id. */
export interface Position {
  at: Date;
  id: string;
}

export function readCursor(cursor: string | undefined): Position | undefined {
  if (cursor === undefined) return undefined;

  const [, milliseconds, rowId] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  const parsedId = id.safeParse(rowId);
  if (!parsedId.success) throw new Refusal('invalid_input', { field: 'cursor' });
  return { at: new Date(Number(milliseconds)), id: parsedId.data };
}

/** Makes a page from a query that asked for one row more than `limit`. */
export function toPage<Row extends { id: string }, Item>(
  rows: Row[],
  limit: number,
  timeOf: (row: Row) => Date,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? `${timeOf(last).getTime()}_${last.id}` : null,
  };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
