import { CompiledQuery } from 'kysely';
import type { Queue } from '../ports/jobs';
import type { Context } from './context';

/** A job carries ids, is retried until it succeeds, and must be safe to run twice. */
export function defineQueue<Payload extends object>(
  name: string,
  { timeLimitSec = 60, batchSize = 50 } = {},
): Queue<Payload> {
  return { name, timeLimitSec, batchSize };
}

export async function enqueue<Payload extends object>(
  { db, jobs }: Context,
  queue: Queue<Payload>,
  payloads: NoInfer<Payload>[],
): Promise<void> {
  if (payloads.length === 0) return;
  await jobs.add(queue, payloads, (text, values) => db.executeQuery(CompiledQuery.raw(text, values)));
}
