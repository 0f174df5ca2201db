import { systemRoutes } from '@eightcount/contract/routes/system';
import { openMedia } from '../../controllers/media/open';
import { checkHealth, describeService } from '../../controllers/system/service';
import { endpoint } from '../endpoint';

export const systemEndpoints = [
  endpoint(systemRoutes.health, (context) => checkHealth(context)),
  endpoint(systemRoutes.info, (context) => describeService(context)),
  endpoint(systemRoutes.media, async (context, { params, query, http }) => {
    const { status, headers, content } = await openMedia(context, { ...params, ...query }, http.request.headers.range);
    await http.reply.code(status).headers(headers).send(content);
  }),
];
