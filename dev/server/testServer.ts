import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { registerEndpoints } from '@eightcount/server/src/api/app';
import { endpoint, type Endpoint } from '@eightcount/server/src/api/endpoint';
import { issueToken } from '@eightcount/server/src/controllers/auth/tokens';
import { presentUser } from '@eightcount/server/src/controllers/users/present';
import { jobs } from '@eightcount/server/src/jobs';
import type { Job } from '@eightcount/server/src/jobs/job';
import { runBatch } from '@eightcount/server/src/jobs/worker';
import { findOrInsertUser } from '@eightcount/server/src/queries/users/users';
import { sql } from 'kysely';
import { testRoutes } from '../routes';
import { emptyBooks } from './billingProvider.fake';
import { createDatabaseIfMissing, databaseUrl } from './databases';
import { createDevServer, runRecurringJobs, type DevServer } from './devServer';

export interface TestServer extends DevServer {
  url: string;
  /** Runs each recurring job once, then all queued work, retries included. No worker runs by itself. */
  runJobs(): Promise<void>;
  reset(): Promise<void>;
}

/** One look at all queues is far cheaper than a fetch from each. */
async function jobsWithWork({ context }: DevServer): Promise<Job[]> {
  const waiting = sql<{ name: string }>`select distinct name from pgboss.job where state < 'active'`;
  const { rows } = await waiting.execute(context.db);
  return jobs.filter((job) => !job.everySec && rows.some(({ name }) => name === job.queue.name));
}

async function runJobs(server: DevServer): Promise<void> {
  const { context, boss } = server;
  await sql`update pgboss.job set start_after = now() where state = 'retry'`.execute(context.db);
  await runRecurringJobs(server);

  let ran: number;
  do {
    ran = 0;
    for (const job of await jobsWithWork(server)) ran += await runBatch(context, boss, job);
  } while (ran > 0);
}

async function reset({ context, clock, billing, push, mailbox }: DevServer): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> 'migrations' and tablename not like 'place%'
  `.execute(context.db);
  // One statement, so that foreign keys are checked only when every table is empty.
  const deletions = rows.map(({ name }) => sql`${sql.id(`from_${name}`)} as (delete from ${sql.id(name)})`);
  await sql`with ${sql.join(deletions)} delete from pgboss.job`.execute(context.db);
  await rm(context.settings.MEDIA_DIR, { recursive: true, force: true });

  clock.set(null);
  Object.assign(billing, { books: emptyBooks(), isDown: false });
  Object.assign(push, { sent: [], isDown: false });
  Object.assign(mailbox, { mails: [], state: 'up' });
}

function testEndpoints(server: DevServer): Endpoint[] {
  return [
    endpoint(testRoutes.reset, () => reset(server)),
    endpoint(testRoutes.runJobs, () => runJobs(server)),
    endpoint(testRoutes.chargeRenewal, (_, { body }) => server.billing.chargeRenewal(body.providerRef, body.outcome)),
    endpoint(testRoutes.setClock, (_, { body }) => server.clock.set(body.now)),
    endpoint(testRoutes.mails, (_, { query }) => server.mailbox.mailsTo(query.to)),
    endpoint(testRoutes.setOutages, (_, { body }) => {
      server.billing.isDown = body.includes('billing');
      server.push.isDown = body.includes('push');
      server.mailbox.state = body.includes('mail') ? 'down' : 'up';
    }),
    endpoint(testRoutes.signIn, async (context, { body }) => {
      const user = await findOrInsertUser(context.db, { email: body.email, createdAt: context.clock.now() });
      return { token: await issueToken(context, user.id), user: presentUser(context, user) };
    }),
  ];
}

/** A dev server on a free loopback port, with a database and a media folder of its own. */
export async function startTestServer(database: string, template?: string): Promise<TestServer> {
  await createDatabaseIfMissing(database, template);
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'eightcount-media-'));

  const server = await createDevServer({
    DATABASE_URL: databaseUrl(database),
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    MEDIA_DIR: mediaDir,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  });
  registerEndpoints(server.api, server.context, testEndpoints(server));
  // A test process that is busy compiling wouldn't notice that its idle connection was closed.
  server.api.server.keepAliveTimeout = 0;
  await server.listen();
  // Only now is the port known, which media links must name.
  const url = server.api.listeningOrigin;
  server.context.settings.PUBLIC_URL = url;

  return {
    ...server,
    url,
    runJobs: () => runJobs(server),
    reset: () => reset(server),
    async stop() {
      await server.stop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}

/** Migrates a database and loads its places once, for each test process to copy. Its name is a prefix for the copies. */
export async function createTemplateDatabase(): Promise<string> {
  const name = `eightcount_test_${process.pid}_${Date.now()}`;
  await (await startTestServer(name)).stop();
  return name;
}
