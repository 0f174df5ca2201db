import { discoverRoutes } from '@eightcount/contract/routes/discover';
import { countMonth, listWeek } from '../../controllers/discover/calendar';
import { listNearbySessions, listNearbyStudios } from '../../controllers/discover/nearby';
import { searchByName } from '../../controllers/discover/search';
import { endpoint } from '../endpoint';

export const discoverEndpoints = [
  endpoint(discoverRoutes.sessions, (context, { userId, query }) => listNearbySessions(context, userId, query)),
  endpoint(discoverRoutes.studios, (context, { userId, query }) => listNearbyStudios(context, userId, query)),
  endpoint(discoverRoutes.month, (context, { userId, query }) => countMonth(context, userId, query)),
  endpoint(discoverRoutes.week, (context, { userId, query }) => listWeek(context, userId, query)),
  endpoint(discoverRoutes.search, (context, { userId, query }) => searchByName(context, userId, query)),
];
