import { readSettings, SetupError } from './config/settings';
import { createServer } from './server';

async function main(part = 'all'): Promise<void> {
  if (!['all', 'api', 'worker'].includes(part)) throw new SetupError('Usage: npm start [api | worker]');

  // No billing or push vendor is chosen yet. Their adapters belong here: see docs/operations.md.
  const server = await createServer(readSettings(process.env), {
    clock: { now: () => new Date() },
    billing: null,
    push: null,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());

  if (part !== 'api') server.work();
  if (part !== 'worker') await server.listen();
  server.context.log.info({ part }, 'ready');
}

try {
  await main(process.argv[2]);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
