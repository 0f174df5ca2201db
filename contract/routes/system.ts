import { z } from 'zod';
import type { Routes } from '../route';
import { queryNumber } from '../schemas/common';
import { serviceInfo } from '../schemas/system';

export const systemRefusals = {
  invalid_input: 400,
  signed_out: 401,
  forbidden: 403,
  link_expired: 403,
  not_found: 404,
  too_large: 413,
  range_not_satisfiable: 416,
  not_a_picture: 422,
  unknown_timezone: 422,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export const systemRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once the server is ready',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  info: {
    method: 'GET',
    path: '/service',
    summary: 'Who runs this server, and whether it takes payments',
    access: 'public',
    reply: serviceInfo,
  },
  media: {
    method: 'GET',
    path: '/media/:key',
    summary: 'A video or picture, by its signed link. Takes Range requests',
    access: 'public',
    params: z.object({ key: z.string().regex(/^[\w-]+\.(mp4|jpg)$/) }),
    query: z.object({ expires: queryNumber(z.int()), signature: z.string().max(100) }),
  },
} as const satisfies Routes;
