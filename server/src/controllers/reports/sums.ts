import type { PeriodFigures } from '@eightcount/contract/schemas/reports';
import type { LedgerLine } from '../../queries/reports/ledger';

export function sumOf<Key extends string>(rows: Record<Key, number>[], key: Key): number {
  return rows.reduce((sum, row) => sum + row[key], 0);
}

export function groupBy<Row, Key>(rows: Row[], keyOf: (row: Row) => Key): Map<Key, [Row, ...Row[]]> {
  const groups = new Map<Key, [Row, ...Row[]]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

export function takingsOf(lines: LedgerLine[] = []): Pick<PeriodFigures, 'paidCents' | 'refundedCents' | 'netCents'> {
  const paidCents = sumOf(lines, 'paidCents');
  const refundedCents = sumOf(lines, 'refundedCents');
  return { paidCents, refundedCents, netCents: paidCents - refundedCents };
}
