import type { Context } from '../core/context';
import { defineQueue } from '../core/queue';
import type { Queue } from '../ports/jobs';

export interface Job {
  queue: Queue<object>;
  /** Set for a job that recurs by itself. */
  everySec?: number;
  run(context: Context, payload: object): Promise<void>;
}

export function onQueue<Payload extends object>(
  queue: Queue<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
): Job {
  return { queue, run };
}

/** Runs once in each interval of up to an hour, however many workers there are. */
export function recurring(name: string, everySec: number, run: (context: Context) => Promise<void>): Job {
  return { queue: defineQueue(name, { batchSize: 1, timeLimitSec: 300 }), everySec, run: (context) => run(context) };
}
