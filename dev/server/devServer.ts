import { registerEndpoints } from '@eightcount/server/src/api/app';
import { readSettings } from '@eightcount/server/src/config/settings';
import { jobs } from '@eightcount/server/src/jobs';
import { createServer, type Server } from '@eightcount/server/src/server';
import cors from '@fastify/cors';
import { TEST_LOGINS } from '../logins';
import { FakeBillingProvider } from './billingProvider.fake';
import { FakeClock } from './clock.fake';
import { startMailbox, type Mailbox } from './mailbox';
import { FakePush } from './push.fake';
import { vendorEndpoints } from './vendorEndpoints';

export const DEV_SETTINGS = {
  MAIL_FROM: 'Eightcount <hello@eightcount.example>',
  APP_SECRET: 'a-secret-that-only-development-uses',
  MODERATOR_EMAILS: TEST_LOGINS.moderator,
};

export interface DevServer extends Server {
  clock: FakeClock;
  billing: FakeBillingProvider;
  push: FakePush;
  mailbox: Mailbox;
}

/** The production server, with fake vendors and a local mailbox handed in. */
export async function createDevServer(environment: Record<string, string | undefined>): Promise<DevServer> {
  const mailbox = await startMailbox();
  const fakes = { clock: new FakeClock(), billing: new FakeBillingProvider(), push: new FakePush() };
  const server = await createServer(readSettings({ ...DEV_SETTINGS, ...environment, SMTP_URL: mailbox.url }), fakes);

  // The browser preview is served from another port.
  await server.api.register(cors, { methods: '*' });
  registerEndpoints(server.api, server.context, vendorEndpoints(fakes.billing, fakes.push));

  return {
    ...server,
    ...fakes,
    mailbox,
    async stop() {
      await server.stop();
      await mailbox.close();
    },
  };
}

export async function runRecurringJobs({ context }: Server): Promise<void> {
  for (const job of jobs) if (job.everySec) await job.run(context, {});
}
