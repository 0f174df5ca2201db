import type { Access } from '@eightcount/contract/route';
import type { FastifyRequest } from 'fastify';
import { requireAccess } from '../controllers/auth/access';
import { identifyCaller, type Caller } from '../controllers/auth/tokens';
import type { Context } from '../core/context';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Runs before the body is read, so that nobody uploads to a route that they may not use. */
export function guard(context: Context, access: Access): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    if (access === 'public') return;
    request.caller = await identifyCaller(context, request.headers.authorization);
    await requireAccess(context, access, request.caller.userId, (request.params as { id?: string }).id);
  };
}
