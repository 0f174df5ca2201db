import { setImmediate } from 'node:timers/promises';
import { toDecimal } from '@eightcount/contract/rules/money';
import type { Separator } from '@eightcount/contract/schemas/reports';
import Papa from 'papaparse';

type Cell = string | number | null | undefined | { cents: number; currency: string };

export interface Table {
  /** Keys of the headers' texts. */
  columns: string[];
  rows: Cell[][];
}

const ROWS_AT_A_TIME = 200;

export async function tableOf<Line>(lines: Line[], columns: Record<string, (line: Line) => Cell>): Promise<Table> {
  const readers = Object.values(columns);
  const rows: Cell[][] = [];
  for (const line of lines) {
    rows.push(readers.map((read) => read(line)));
    // A year of bookings must not hold up the requests of someone's door.
    if (rows.length % ROWS_AT_A_TIME === 0) await setImmediate();
  }
  return { columns: Object.keys(columns), rows };
}

const DIALECTS = {
  comma: { delimiter: ',', decimalMark: '.' },
  semicolon: { delimiter: ';', decimalMark: ',' },
};

// Papa Parse's own pattern misses a formula that has a line break in it.
const FORMULA = /^[=+\-@\t\r]/;

export function toCsv(headers: string[], rows: Cell[][], separator: Separator): string {
  const { delimiter, decimalMark } = DIALECTS[separator];
  const write = (cell: Cell): Cell =>
    cell && typeof cell === 'object' ? toDecimal(cell.cents, cell.currency).replace('.', decimalMark) : cell;

  // Without the byte-order mark, Excel reads Zoë as ZoÃ«.
  const lines = Papa.unparse([headers, ...rows.map((row) => row.map(write))], { delimiter, escapeFormulae: FORMULA });
  return `${Papa.BYTE_ORDER_MARK}${lines}\r\n`;
}
