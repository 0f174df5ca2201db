import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { SetupError } from '@eightcount/server/src/config/settings';
import { findUserByEmail } from '@eightcount/server/src/queries/users/users';
import { seedDemo } from './demo/seed';
import { TEST_LOGINS } from './logins';
import { DATA_DIR, DEV_DIR } from './paths';
import { signInCodeIn } from './routes';
import { createDatabaseIfMissing, databaseUrl } from './server/databases';
import { createDevServer, type DevServer } from './server/devServer';
import { runVendor } from './server/runVendor';

// Further arguments go to Expo. With `--localhost`, nothing is open to the network.
const expoArguments = process.argv.slice(2);
const isLocalOnly = expoArguments.includes('--localhost');
const port = process.env.PORT ?? '3000';
const database = (process.env.DATABASE_URL && new URL(process.env.DATABASE_URL).pathname.slice(1)) || 'eightcount_dev';

/** A phone loads videos from this computer, so their links need its address on the Wi-Fi. */
function ownAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const onNetwork = addresses.find((each) => each?.family === 'IPv4' && !each.internal);
  return isLocalOnly || !onNetwork ? 'localhost' : onNetwork.address;
}

async function startServer(): Promise<DevServer> {
  if (spawnSync('ffmpeg', ['-version']).error) throw new SetupError('ffmpeg is not on the PATH: install it first.');
  await createDatabaseIfMissing(database);

  const server = await createDevServer({
    HOST: isLocalOnly ? '127.0.0.1' : '0.0.0.0',
    PUBLIC_URL: `http://${ownAddress()}:${port}`,
    MEDIA_DIR: path.join(DATA_DIR, database, 'media'),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl(database),
  });
  runVendor(server.billing, path.join(DATA_DIR, database, 'billing.bin'));
  await server.listen().catch(() => Promise.reject(new SetupError(`Port ${port} is taken: free it, or set PORT.`)));
  server.work();
  return server;
}

async function main(): Promise<void> {
  const server = await startServer();
  if (!(await findUserByEmail(server.context.db, TEST_LOGINS.dancer))) {
    console.log('Making demo studios, classes and clips. This happens once.');
    await seedDemo(server, `http://127.0.0.1:${port}`);
  }

  console.log(
    `\nThe API runs at ${server.context.settings.PUBLIC_URL}. Sign in with any address, or with a test login:`,
  );
  for (const [role, email] of Object.entries(TEST_LOGINS)) console.log(`  ${role.padEnd(10)} ${email}`);
  console.log('Sign-in codes appear here. Press w for the browser preview.\n');
  server.mailbox.onMail = (mail) => console.log(`Mail to ${mail.to}: ${signInCodeIn(mail) ?? mail.subject}`);

  const env = {
    ...process.env,
    EXPO_PUBLIC_API_PORT: port,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  };
  const expo = spawn('expo', ['start', ...expoArguments], { cwd: DEV_DIR, env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  await server.stop();
}

try {
  await main();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
