import type { ParsedOf } from '@eightcount/contract/route';
import { importRoutes } from '@eightcount/contract/routes/imports';
import { importClients } from '../../controllers/imports/clients';
import type { ImportRequest } from '../../controllers/imports/run';
import { importTimetable } from '../../controllers/imports/timetable';
import { Refusal } from '../../core/refusal';
import { endpoint, type Http } from '../endpoint';

function toRequest({ params, query, http }: ParsedOf<typeof importRoutes.clients> & { http: Http }): ImportRequest {
  const file = http.request.body;
  if (!Buffer.isBuffer(file)) throw new Refusal('invalid_input', { problem: 'Send the file as the body, as text/csv' });
  return { studioId: params.id, file, isPreview: query.preview === 'true' };
}

export const importEndpoints = [
  endpoint(importRoutes.timetable, (context, call) => importTimetable(context, toRequest(call))),
  endpoint(importRoutes.clients, (context, call) => importClients(context, toRequest(call))),
];
