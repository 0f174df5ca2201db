import type { Routes } from '../route';
import { idParams, pageOf } from '../schemas/common';
import { newStudio, studio } from '../schemas/studios';

export const studioRefusals = {
  unknown_currency: 422,
} as const;

export const studioRoutes = {
  create: {
    method: 'POST',
    path: '/studios',
    summary: 'Opens a studio',
    access: 'signedIn',
    body: newStudio,
    reply: studio,
  },
  get: {
    method: 'GET',
    path: '/studios/:id',
    summary: 'One studio',
    access: 'signedIn',
    params: idParams,
    reply: studio,
  },
  owned: {
    method: 'GET',
    path: '/me/studios',
    summary: 'The studios that the caller owns',
    access: 'signedIn',
    reply: pageOf(studio),
  },
} as const satisfies Routes;
