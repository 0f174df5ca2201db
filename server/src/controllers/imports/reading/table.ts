import Papa from 'papaparse';
import { Refusal } from '../../../core/refusal';
import type { Problem } from './problems';
import { fold, meaningOf } from './words';

/** The comma-separated names that each column may have. Where a file has several, the earliest counts. */
type ColumnNames<Column extends string> = Record<Column, string>;

export interface Table<Column extends string> {
  headerLine: number;
  /** As the file spells them. */
  headings: Partial<Record<Column, string>>;
  /** A column that the file lacks reads as empty. */
  rows: { line: number; cells: Record<Column, string> }[];
  problems: Problem[];
}

interface FileRow {
  line: number;
  cells: string[];
  hasBrokenQuote: boolean;
}

const HEADER_WITHIN_LINES = 50;
const ROWS_OF_A_SPREADSHEET = 2 ** 20;
const SEPARATORS = [',', ';', '\t'];

const tidy = (cell = ''): string => cell.normalize().replace(/\s+/g, ' ').trim();

function decode(file: Buffer): string {
  const text = new TextDecoder().decode(file);
  // Bytes that aren't UTF-8 decode to U+FFFD, and UTF-16 and workbooks are full of NULs.
  if (/[\0\ufffd]/.test(text)) throw new Refusal('save_as_csv_utf8', { saveAs: 'CSV UTF-8' });
  return text.replace(/\r\n?/g, '\n');
}

function locate<Column extends string>(headings: string[], names: ColumnNames<Column>): [Column, number][] {
  // A unit, as in "Price (€)", is no part of the name.
  const folded = headings.map((heading) => fold(heading.replace(/[([].*/, '')));
  return (Object.keys(names) as Column[]).map((column) => {
    const positions = names[column].split(',').map((name) => folded.indexOf(fold(name)));
    return [column, positions.find((position) => position >= 0) ?? -1];
  });
}

/** The header is the line that names the most columns. Whatever stands above it is a title. */
function findHeader(lines: string[], names: ColumnNames<string>): { index: number; delimiter: string } {
  const candidates = lines.map((line, index) => {
    const { data, meta } = Papa.parse<string[]>(line.slice(0, 10_000), { delimitersToGuess: SEPARATORS });
    const count = locate(data[0] ?? [], names).filter(([, position]) => position >= 0).length;
    return { index, delimiter: meta.delimiter, count };
  });
  const [best] = candidates.sort((a, b) => b.count - a.count);
  if (!best || best.count < 2) throw new Refusal('no_header_row');
  return best;
}

function parseRows(text: string, delimiter: string, firstLine: number, maxRows: number): FileRow[] {
  const rows: FileRow[] = [];
  let line = firstLine;
  // People type a space after a comma, and the parser would take a quote after that space for text.
  const tight = text.replace(new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)`, 'gm'), '$1$2');

  Papa.parse<string[]>(tight, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      if (cells.some((cell) => cell.trim())) rows.push({ line, cells, hasBrokenQuote: errors.length > 0 });
      if (rows.length > maxRows + 1 || line > ROWS_OF_A_SPREADSHEET)
        throw new Refusal('too_many_rows', { limit: maxRows });
      line++;
    },
  });
  return rows;
}

/** A row such as `Total,,225,56`. */
function isSumRow({ cells }: FileRow): boolean {
  const [word = '', ...otherWords] = cells.filter((cell) => /\p{L}/u.test(cell));
  return otherWords.length === 0 && meaningOf(word) === 'total';
}

export function readTable<Column extends string>(
  file: Buffer,
  names: ColumnNames<Column>,
  maxRows: number,
): Table<Column> {
  const text = decode(file);
  const firstLines = text.split('\n', HEADER_WITHIN_LINES);
  const { index, delimiter } = findHeader(firstLines, names);
  const titleLength = firstLines.slice(0, index).reduce((length, line) => length + line.length + 1, 0);

  const [header, ...below] = parseRows(text.slice(titleLength).trimEnd(), delimiter, index + 1, maxRows);
  const rows = below.filter((row) => !isSumRow(row));
  if (!header || rows.length === 0) throw new Refusal('no_rows');

  const positions = locate(header.cells, names);
  const table: Table<Column> = { headerLine: header.line, headings: {}, rows: [], problems: [] };
  for (const [column, position] of positions.filter(([, each]) => each >= 0)) {
    const heading = (table.headings[column] = tidy(header.cells[position]));
    const isRepeated = header.cells.filter((other) => fold(other) === fold(heading)).length > 1;
    if (isRepeated) table.problems.push({ line: header.line, code: 'column_twice', values: { column: heading } });
  }

  // A stray separator, as in an unquoted 18,50, shifts cells. One at the end of every row does no harm.
  const width = Math.max(header.cells.length, Math.min(...rows.map(({ cells }) => cells.length)));
  for (const { line, cells, hasBrokenQuote } of rows) {
    const isTooWide = cells.length > width || cells.slice(header.cells.length).some((cell) => cell.trim());
    if (hasBrokenQuote || isTooWide) {
      table.problems.push({ line, code: hasBrokenQuote ? 'broken_quote' : 'too_many_cells' });
    } else {
      const entries = positions.map(([column, position]) => [column, tidy(cells[position])]);
      table.rows.push({ line, cells: Object.fromEntries(entries) });
    }
  }
  return table;
}

export function columnOf<Column extends string>({ rows }: Table<Column>, column: NoInfer<Column>): string[] {
  return rows.map(({ cells }) => cells[column]);
}
