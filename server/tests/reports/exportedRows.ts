import { exportOf } from '@eightcount/dev/tests/builders/reports';
import Papa from 'papaparse';

/** An export's rows, each by its headers. */
export async function exportedRows(...request: Parameters<typeof exportOf>) {
  return Papa.parse<Record<string, string>>(await exportOf(...request), { header: true, skipEmptyLines: true }).data;
}
