import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { Context } from '../core/context';
import type { Job } from './job';

const IDLE_MS = 500;

export interface Worker {
  /** Lets running jobs finish. */
  stop(): Promise<void>;
}

/** Runs one batch of a queue. A job that fails is retried later, and doesn't hold the others up. */
export async function runBatch(context: Context, boss: PgBoss, { queue, run }: Job): Promise<number> {
  const batch = await boss.fetch<object>(queue.name, { batchSize: queue.batchSize });
  const doneIds: string[] = [];
  const failedIds: string[] = [];

  await Promise.all(
    batch.map(async ({ id, data }) => {
      try {
        await run(context, data);
        doneIds.push(id);
      } catch (err) {
        context.log.warn({ err, queue: queue.name }, 'job failed');
        failedIds.push(id);
      }
    }),
  );

  if (doneIds.length > 0) await boss.complete(queue.name, doneIds);
  if (failedIds.length > 0) await boss.fail(queue.name, failedIds);
  return batch.length;
}

/**
 * pg-boss's own `work` fails a batch as a whole, and leaves a lost connection as an unhandled rejection.
 * So we poll with `fetch`.
 */
export function startWorker(context: Context, boss: PgBoss, jobs: Job[]): Worker {
  const stopping = new AbortController();
  setMaxListeners(jobs.length, stopping.signal);

  /** Gives how long to pause before the next turn. */
  async function takeTurn(job: Job): Promise<number> {
    if (!job.everySec) return (await runBatch(context, boss, job)) > 0 ? 0 : IDLE_MS;

    // Every worker offers the job twice an interval, and the store keeps one offer from each interval.
    await boss.send(job.queue.name, {}, { singletonSeconds: job.everySec, retryLimit: 0 });
    await runBatch(context, boss, job);
    return (job.everySec * 1000) / 2;
  }

  async function keepRunning(job: Job): Promise<void> {
    while (!stopping.signal.aborted) {
      const pauseMs = await takeTurn(job).catch((err) => {
        context.log.warn({ err }, 'job store unreachable');
        return IDLE_MS;
      });
      await sleep(pauseMs, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  }

  const loops = jobs.map(keepRunning);

  return {
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
