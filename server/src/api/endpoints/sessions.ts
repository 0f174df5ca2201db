import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { scheduleSession } from '../../controllers/sessions/create';
import { getSession } from '../../controllers/sessions/read';
import { endpoint } from '../endpoint';

export const sessionEndpoints = [
  endpoint(sessionRoutes.create, (context, { params, body }) => scheduleSession(context, params.id, body)),
  endpoint(sessionRoutes.get, (context, { params }) => getSession(context, params.id)),
];
