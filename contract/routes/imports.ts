import type { Routes } from '../route';
import { idParams } from '../schemas/common';
import { IMPORT_UPLOAD, importedClass, importedClient, importQuery, importResultOf } from '../schemas/imports';

export const importRefusals = {
  save_as_csv_utf8: 422,
  no_header_row: 422,
  no_rows: 422,
  too_many_rows: 413,
  import_too_large: 413,
} as const;

export const importRoutes = {
  timetable: {
    method: 'POST',
    path: '/studios/:id/imports/timetable',
    summary: 'Adds the weekly classes of a CSV file: all of them, or none if a line has a problem',
    access: 'studioOwner',
    params: idParams,
    query: importQuery,
    upload: IMPORT_UPLOAD,
    reply: importResultOf(importedClass),
  },
  clients: {
    method: 'POST',
    path: '/studios/:id/imports/clients',
    summary: 'Grants passes to the clients in a CSV file: all of them, or none if a line has a problem',
    access: 'studioOwner',
    params: idParams,
    query: importQuery,
    upload: IMPORT_UPLOAD,
    reply: importResultOf(importedClient),
  },
} as const satisfies Routes;
