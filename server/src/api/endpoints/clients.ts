import { clientRoutes } from '@eightcount/contract/routes/clients';
import { getClient, listClients, listVisits } from '../../controllers/clients/clients';
import { grantToAddress, grantToClient, listWaitingGrants, withdrawGrant } from '../../controllers/clients/grants';
import { acceptGrant, declineGrant, listOfferedGrants } from '../../controllers/clients/ownGrants';
import {
  adjustCredits,
  endGrantedPass,
  getStudioPass,
  listClientPasses,
  listStudioPassCredits,
} from '../../controllers/clients/passes';
import { endpoint } from '../endpoint';

export const clientEndpoints = [
  endpoint(clientRoutes.list, (context, { params, query }) => listClients(context, params.id, query)),
  endpoint(clientRoutes.get, (context, { params }) => getClient(context, params.id, params.userId)),
  endpoint(clientRoutes.visits, (context, { params, query }) => listVisits(context, params.id, params.userId, query)),
  endpoint(clientRoutes.passes, (context, { params, query }) =>
    listClientPasses(context, params.id, params.userId, query),
  ),
  endpoint(clientRoutes.grantToClient, (context, { params, body }) =>
    grantToClient(context, params.id, params.userId, body),
  ),
  endpoint(clientRoutes.pass, (context, { params }) => getStudioPass(context, params.id, params.passId)),
  endpoint(clientRoutes.creditHistory, (context, { params, query }) =>
    listStudioPassCredits(context, params.id, params.passId, query),
  ),
  endpoint(clientRoutes.adjustCredits, (context, { params, body }) =>
    adjustCredits(context, params.id, params.passId, body),
  ),
  endpoint(clientRoutes.endPass, (context, { params }) => endGrantedPass(context, params.id, params.passId)),
  endpoint(clientRoutes.waitingGrants, (context, { params, query }) => listWaitingGrants(context, params.id, query)),
  endpoint(clientRoutes.grantToAddress, (context, { params, body }) => grantToAddress(context, params.id, body)),
  endpoint(clientRoutes.withdrawGrant, (context, { params }) => withdrawGrant(context, params.id, params.grantId)),
  endpoint(clientRoutes.offeredGrants, (context, { userId, query }) => listOfferedGrants(context, userId, query)),
  endpoint(clientRoutes.acceptGrant, (context, { userId, params }) => acceptGrant(context, userId, params.id)),
  endpoint(clientRoutes.declineGrant, (context, { userId, params }) => declineGrant(context, userId, params.id)),
];
