import { toDecimal } from '@eightcount/contract/rules/money';
import type { Separator } from '@eightcount/contract/schemas/reports';
import Papa from 'papaparse';

type Cell = string | number | null | undefined | { cents: number; currency: string };

export interface Table {
  /** Keys of the headers' texts. */
  columns: string[];
  rows: Cell[][];
}

export function tableOf<Row>(rows: Row[], columns: Record<string, (row: Row) => Cell>): Table {
  const readers = Object.values(columns);
  return { columns: Object.keys(columns), rows: rows.map((row) => readers.map((read) => read(row))) };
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
