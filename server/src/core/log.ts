import { pino, type Logger } from 'pino';
import type { Settings } from '../config/settings';

/** Leaves the message out: those of SMTP and PostgreSQL quote addresses and other values. */
function describeError(error: Error & { code?: string; constraint?: string }): object {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  const cause = error.cause instanceof Error ? describeError(error.cause) : undefined;
  return { type: error.name, code: error.code, constraint: error.constraint, stack: frames?.join('\n'), cause };
}

export function createLog(level: Settings['LOG_LEVEL']): Logger {
  return pino({ level, serializers: { err: describeError } });
}
