import { studioRoutes } from '@eightcount/contract/routes/studios';
import { getStudio, listOwnedStudios, openStudio } from '../../controllers/studios/studios';
import { endpoint } from '../endpoint';

export const studioEndpoints = [
  endpoint(studioRoutes.create, (context, { userId, body }) => openStudio(context, userId, body)),
  endpoint(studioRoutes.get, (context, { params }) => getStudio(context, params.id)),
  endpoint(studioRoutes.owned, (context, { userId }) => listOwnedStudios(context, userId)),
];
