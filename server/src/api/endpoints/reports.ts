import { reportRoutes } from '@eightcount/contract/routes/reports';
import { exportCsv } from '../../controllers/reports/exportCsv';
import { getInsights } from '../../controllers/reports/insights';
import { listVideoInsights } from '../../controllers/reports/videos';
import { endpoint } from '../endpoint';

export const reportEndpoints = [
  endpoint(reportRoutes.exportCsv, async (context, { userId, params, query, http }) => {
    const csv = await exportCsv(context, userId, params, query);
    await http.reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${params.kind}.csv"`)
      .header('cache-control', 'no-store')
      .send(csv);
  }),
  endpoint(reportRoutes.insights, (context, { params, query }) => getInsights(context, params.id, query)),
  endpoint(reportRoutes.studioVideos, (context, { params, query }) =>
    listVideoInsights(context, { studioId: params.id }, query),
  ),
  endpoint(reportRoutes.ownVideos, (context, { userId, query }) =>
    listVideoInsights(context, { creatorId: userId }, query),
  ),
];
