import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/** Logs the route's pattern, never its URL: a query string holds positions, searches and signatures. */
export function logRequests(app: FastifyInstance, log: Logger): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });
}
