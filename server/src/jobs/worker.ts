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

  async function repeat(step: () => Promise<number>): Promise<void> {
    while (!stopping.signal.aborted) {
      const pauseMs = await step().catch((err) => {
        context.log.warn({ err }, 'job store unreachable');
        return IDLE_MS;
      });
      await sleep(pauseMs, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  }

  /** Every worker offers the job twice an interval, and the store keeps one offer from each interval. */
  async function offer(name: string, everySec: number): Promise<number> {
    await boss.send(name, {}, { singletonSeconds: everySec, retryLimit: 0 });
    return (everySec * 1000) / 2;
  }

  const loops = [
    ...jobs.map((job) => repeat(async () => ((await runBatch(context, boss, job)) > 0 ? 0 : IDLE_MS))),
    ...jobs.flatMap(({ queue, everySec }) => (everySec ? [repeat(() => offer(queue.name, everySec))] : [])),
  ];

  return {
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
