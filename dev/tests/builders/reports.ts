import { pathOf } from '@eightcount/contract/route';
import { reportRoutes } from '@eightcount/contract/routes/reports';
import type { DateRange, ExportKind, ExportQuery } from '@eightcount/contract/schemas/reports';
import type { TestStudio } from './studios';

export function insightsOf(studio: TestStudio, range: DateRange) {
  return studio.owner.call(reportRoutes.insights, { params: { id: studio.id }, query: range });
}

/** The file's text, with its byte-order mark. */
export async function exportOf(studio: TestStudio, kind: ExportKind, query: ExportQuery) {
  const response = await studio.owner.fetch(pathOf(reportRoutes.exportCsv, { params: { id: studio.id, kind }, query }));
  if (!response.ok) throw new Error(await response.text());
  return Buffer.from(await response.arrayBuffer()).toString();
}
