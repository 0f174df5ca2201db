import type { Routes } from '../route';
import { idParams, pageOf } from '../schemas/common';
import { newSession, session } from '../schemas/sessions';

export const sessionRefusals = {
  starts_in_past: 422,
  session_started: 409,
  session_cancelled: 409,
  teacher_not_at_studio: 422,
  room_not_at_studio: 422,
} as const;

export const sessionRoutes = {
  create: {
    method: 'POST',
    path: '/studios/:id/sessions',
    summary: 'Schedules a one-off or weekly session',
    access: 'studioOwner',
    params: idParams,
    body: newSession,
    reply: pageOf(session),
  },
  get: {
    method: 'GET',
    path: '/sessions/:id',
    summary: 'One session, public or not',
    access: 'signedIn',
    params: idParams,
    reply: session,
  },
} as const satisfies Routes;
