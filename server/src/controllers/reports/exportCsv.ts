import type { ExportKind, ExportQuery } from '@eightcount/contract/schemas/reports';
import type { Context } from '../../core/context';
import { translator } from '../../locales';
import { getUser } from '../../queries/users/users';
import { enforceRateLimit } from '../system/rateLimit';
import { toCsv } from './csv';
import { scopeOf } from './scope';
import { attendanceTable, clientsTable, paymentsTable, rostersTable, teachingTable } from './tables';

const EXPORTS_BY_USER = { name: 'csv-exports-by-user', maxHits: 30, windowSec: 60 };
const USUAL_SEPARATOR = { en: 'comma', de: 'semicolon' } as const;

const TABLES = {
  rosters: rostersTable,
  attendance: attendanceTable,
  clients: clientsTable,
  payments: paymentsTable,
  teaching: teachingTable,
};

export async function exportCsv(
  context: Context,
  userId: string,
  { id: studioId, kind }: { id: string; kind: ExportKind },
  { separator, ...range }: ExportQuery,
): Promise<string> {
  await enforceRateLimit(context, EXPORTS_BY_USER, userId);
  const { language } = await getUser(context.db, userId);
  const t = translator(language, 'reports');

  const { columns, rows } = await TABLES[kind](context, { ...(await scopeOf(context, studioId, range)), t });
  const headers = columns.map((column) => t(`column.${column}`));
  return toCsv(headers, rows, separator ?? USUAL_SEPARATOR[language]);
}
