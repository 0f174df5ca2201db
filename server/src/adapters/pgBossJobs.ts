import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { JobStore } from '../ports/jobs';

const RETRY_DELAY_SEC = 20;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export async function startBoss(pool: pg.Pool, log: Logger): Promise<PgBoss> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    // Maintenance finds the jobs of a worker that died.
    maintenanceIntervalSeconds: 10,
    archiveCompletedAfterSeconds: 2 * 60 * 60,
    deleteAfterHours: 24,
  });
  boss.on('error', (err) => log.warn({ err }, 'job store unreachable'));
  return boss.start();
}

export function createJobStore(boss: PgBoss): JobStore {
  return {
    async add(queue, payloads, runSql) {
      const jobs = payloads.map((data) => ({
        name: queue.name,
        data,
        expireInSeconds: queue.timeLimitSec,
        // A refund must outlast any outage, and go out soon after it ends: so a steady delay, for a year.
        retryDelay: RETRY_DELAY_SEC,
        retryLimit: YEAR_MS / 1000 / RETRY_DELAY_SEC,
        keepUntil: new Date(Date.now() + YEAR_MS),
      }));
      await boss.insert(jobs, { db: { executeSql: runSql } });
    },
  };
}
