import { sessionRoutes as routes } from '@eightcount/contract/routes/sessions';
import { cancelSession, previewCancellation } from '../../controllers/sessions/cancel';
import { closeForDays, liftClosure, listClosures, previewClosure } from '../../controllers/sessions/closures';
import { scheduleSession } from '../../controllers/sessions/create';
import { editSession } from '../../controllers/sessions/edit';
import { listSchedule, listTeaching } from '../../controllers/sessions/lists';
import { getSession } from '../../controllers/sessions/read';
import { getSeriesEnd, setSeriesEnd } from '../../controllers/sessions/seriesEnd';
import { endpoint } from '../endpoint';

export const sessionEndpoints = [
  endpoint(routes.create, (context, { params, body }) => scheduleSession(context, params.id, body)),
  endpoint(routes.get, (context, { params }) => getSession(context, params.id)),
  endpoint(routes.update, (context, { params, body }) => editSession(context, params.id, body)),
  endpoint(routes.cancellationImpact, (context, { params, query }) =>
    previewCancellation(context, params.id, query.scope),
  ),
  endpoint(routes.cancel, (context, { params, body }) => cancelSession(context, params.id, body ?? {})),
  endpoint(routes.seriesEnd, (context, { params }) => getSeriesEnd(context, params.id)),
  endpoint(routes.setSeriesEnd, (context, { params, body }) => setSeriesEnd(context, params.id, body)),

  endpoint(routes.schedule, (context, { params, query }) => listSchedule(context, params.id, query)),
  endpoint(routes.teaching, (context, { userId, query }) => listTeaching(context, userId, query)),

  endpoint(routes.closures, (context, { params }) => listClosures(context, params.id)),
  endpoint(routes.closureImpact, (context, { params, query }) => previewClosure(context, params.id, query)),
  endpoint(routes.close, (context, { params, body }) => closeForDays(context, params.id, body)),
  endpoint(routes.reopen, (context, { params }) => liftClosure(context, params.id, params.closureId)),
];
