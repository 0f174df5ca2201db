import { SetupError, type Settings } from './config/settings';
import type { HandedIn } from './core/context';
import { createServer } from './server';

/** Runs the API, the worker or both, until the process is told to end. */
export async function runServer(part: string | undefined, settings: Settings, handedIn: HandedIn): Promise<void> {
  if (part && !['all', 'api', 'worker'].includes(part)) throw new SetupError('Usage: npm start [api | worker]');

  const server = await createServer(settings, handedIn);
  // npm passes a signal on, so it may arrive twice.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= server.stop()));

  if (part !== 'api') server.work();
  if (part !== 'worker') await server.listen();
  server.context.log.info({ part }, 'ready');
}
