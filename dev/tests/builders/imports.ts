import { importRoutes } from '@eightcount/contract/routes/imports';
import type { ImportKind } from '@eightcount/contract/schemas/imports';
import type { TestStudio } from './studios';

const TIMETABLE_HEADER = 'Title,Style,Level,Day,Start,Minutes,Room,Capacity,Price,Teacher';
const CLIENTS_HEADER = 'Name,Email,Credits,Valid until';

export const aTimetable = (...lines: string[]) => [TIMETABLE_HEADER, ...lines].join('\n');
export const aClientList = (...lines: string[]) => [CLIENTS_HEADER, ...lines].join('\n');

export function importFile(
  studio: TestStudio,
  kind: ImportKind,
  content: string | Uint8Array,
  { preview = false } = {},
) {
  const file = new Blob([Buffer.from(content)], { type: 'text/csv' });
  return studio.owner.send(importRoutes[kind], { params: { id: studio.id }, query: { preview } }, file);
}
