import { planRoutes } from '@eightcount/contract/routes/plans';
import { cancelOwnMembership, refreshOwnMembership } from '../../controllers/plans/membership';
import { createPlan, editPlan, listPlans, retirePlan } from '../../controllers/plans/plans';
import { getOwnPass, listOwnCredits, listOwnPasses } from '../../controllers/plans/read';
import { endpoint } from '../endpoint';

export const planEndpoints = [
  endpoint(planRoutes.list, (context, { params }) => listPlans(context, params.id)),
  endpoint(planRoutes.create, (context, { params, body }) => createPlan(context, params.id, body)),
  endpoint(planRoutes.update, (context, { params, body }) => editPlan(context, params.id, params.planId, body)),
  endpoint(planRoutes.retire, (context, { params }) => retirePlan(context, params.id, params.planId)),
  endpoint(planRoutes.subscriptions, (context, { userId, query }) => listOwnPasses(context, userId, query)),
  endpoint(planRoutes.subscription, (context, { userId, params }) => getOwnPass(context, userId, params.id)),
  endpoint(planRoutes.creditHistory, (context, { userId, params, query }) =>
    listOwnCredits(context, userId, params.id, query),
  ),
  endpoint(planRoutes.cancel, (context, { userId, params }) => cancelOwnMembership(context, userId, params.id)),
  endpoint(planRoutes.refresh, (context, { userId, params }) => refreshOwnMembership(context, userId, params.id)),
];
