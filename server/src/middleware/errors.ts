import { REFUSAL_STATUS } from '@eightcount/contract/refusals';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { sqlStateOf } from '../core/database';
import { Refusal } from '../core/refusal';

// PostgreSQL's classes for a lost connection, a deadlock, a lack of resources and a shutdown.
const PASSING_SQL_STATE = /^(08|40|53|57)/;

/** The database or the disk failed us, and a retry may well work. */
function isOutage(error: Error): boolean {
  const sqlState = sqlStateOf(error);
  if (sqlState) return PASSING_SQL_STATE.test(sqlState);
  // pg reports a cut connection only in words.
  return 'syscall' in error || /connect/i.test(error.message);
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;

  const [problem] = error.validation ?? [];
  if (problem)
    return new Refusal('invalid_input', { field: problem.instancePath.slice(1), problem: problem.message ?? '' });
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_input', { problem: error.message });
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_error');
}

export function answerErrors(app: FastifyInstance, log: Logger): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, message, details } = toRefusal(error);
    const status = REFUSAL_STATUS[code];
    if (status >= 500) log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    return reply.code(status).send({ code, message, details });
  });
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
}
