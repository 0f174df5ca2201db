import type { ParsedOf, ReplyOf, Route } from '@eightcount/contract/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../controllers/auth/tokens';
import type { Context } from '../core/context';

/** For the few endpoints that read a stream or set headers. */
export interface Http {
  request: FastifyRequest;
  reply: FastifyReply;
}

type Call<R extends Route> = ParsedOf<R> & { http: Http } & (R['access'] extends 'public' ? unknown : Caller);

export interface Endpoint {
  route: Route;
  handle(context: Context, call: unknown): Promise<unknown>;
}

/** Binds a route to its controller. The handler runs once access is granted and the input is valid. */
export function endpoint<R extends Route>(
  route: R,
  handle: (context: Context, call: Call<R>) => Promise<ReplyOf<R>> | ReplyOf<R>,
): Endpoint {
  return { route, handle: async (context, call) => handle(context, call as Call<R>) };
}
