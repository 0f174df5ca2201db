import type { Routes } from '../route';
import { id, idParams, pageOf, pageQuery } from '../schemas/common';
import { creditEntry, newPlan, plan, subscription, subscriptionsQuery } from '../schemas/plans';

export const planRefusals = {
  too_many_plans: 409,
  plan_kind_fixed: 422,
  pass_does_not_renew: 409,
} as const;

const planParams = idParams.extend({ planId: id });

export const planRoutes = {
  list: {
    method: 'GET',
    path: '/studios/:id/plans',
    summary: 'The memberships and packs that a studio sells',
    access: 'signedIn',
    params: idParams,
    reply: pageOf(plan),
  },
  create: {
    method: 'POST',
    path: '/studios/:id/plans',
    summary: 'Adds a membership or pack',
    access: 'studioOwner',
    params: idParams,
    body: newPlan,
    reply: plan,
  },
  update: {
    method: 'PUT',
    path: '/studios/:id/plans/:planId',
    summary: 'Changes a plan for future buyers',
    access: 'studioOwner',
    params: planParams,
    body: newPlan,
    reply: plan,
  },
  retire: {
    method: 'DELETE',
    path: '/studios/:id/plans/:planId',
    summary: 'Takes a plan off sale. Passes already held go on',
    access: 'studioOwner',
    params: planParams,
  },
  subscriptions: {
    method: 'GET',
    path: '/subscriptions',
    summary: "The caller's current or ended passes",
    access: 'signedIn',
    query: subscriptionsQuery,
    reply: pageOf(subscription),
  },
  subscription: {
    method: 'GET',
    path: '/subscriptions/:id',
    summary: "One of the caller's passes",
    access: 'signedIn',
    params: idParams,
    reply: subscription,
  },
  creditHistory: {
    method: 'GET',
    path: '/subscriptions/:id/credits',
    summary: "The credit history of one of the caller's passes, newest first",
    access: 'signedIn',
    params: idParams,
    query: pageQuery,
    reply: pageOf(creditEntry),
  },
  cancel: {
    method: 'POST',
    path: '/subscriptions/:id/cancel',
    summary: 'Cancels a membership at the end of its period',
    access: 'signedIn',
    params: idParams,
    reply: subscription,
  },
  refresh: {
    method: 'POST',
    path: '/subscriptions/:id/refresh',
    summary: 'Asks the vendor about a membership now, as after a new payment method',
    access: 'signedIn',
    params: idParams,
    reply: subscription,
  },
} as const satisfies Routes;
