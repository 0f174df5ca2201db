import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import serverPackage from '@eightcount/server/package.json';
import type { BillingProvider } from '@eightcount/server/src/ports/billing';
import { ROOT_DIR } from '../paths';
import type { BillingCall } from './childServer';
import { DEV_SETTINGS, type DevServer } from './devServer';
import { freePort } from './freePort';

export interface ServerProcess {
  url: string;
  pid: number;
  /** The end of its log. */
  output(): string;
  /** Gives the exit code. */
  end(signal?: NodeJS.Signals): Promise<number | null>;
}

interface Options {
  part: 'api' | 'worker' | 'all';
  /** Without it, the production entry runs, which `buildServer` must have built. */
  billing?: BillingProvider;
  settings?: Record<string, string>;
}

const PRODUCTION_FLAGS = serverPackage.scripts.start.split(' ').filter((word) => word.startsWith('--'));
const KEPT_OUTPUT = 20_000;

export function buildServer(): void {
  execFileSync(process.execPath, [path.join(ROOT_DIR, 'server/build.mjs')]);
}

/** Starts one more server process, on the database, media and mailbox of `sibling`. */
export async function startProcess(sibling: DevServer, { part, billing, settings }: Options): Promise<ServerProcess> {
  const PORT = String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const { DATABASE_URL, MEDIA_DIR, SMTP_URL } = sibling.context.settings;

  const child = fork(path.join(ROOT_DIR, billing ? 'dev/server/childServer.ts' : 'server/dist/main.js'), [part], {
    env: {
      PATH: process.env.PATH,
      ...DEV_SETTINGS,
      DATABASE_URL,
      MEDIA_DIR,
      SMTP_URL,
      PORT,
      PUBLIC_URL: url,
      ...settings,
    },
    execArgv: billing ? ['--import', 'tsx'] : PRODUCTION_FLAGS,
    serialization: 'advanced',
    silent: true,
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const exit = once(child, 'close').finally(() => process.off('exit', kill));

  child.on('message', async ({ id, method, argument }: BillingCall) => {
    const answer = await billing?.[method](argument).then(
      (result) => ({ result }),
      (error) => ({ error }),
    );
    child.send({ id, ...answer }, () => undefined);
  });

  let output = '';
  await new Promise<void>((resolve, reject) => {
    function read(chunk: Buffer): void {
      output = (output + chunk).slice(-KEPT_OUTPUT);
      if (chunk.includes('"msg":"ready"')) resolve();
    }
    child.stdout?.on('data', read);
    child.stderr?.on('data', read);
    void exit.then(() => reject(new Error(output)));
  });

  return {
    url,
    pid: Number(child.pid),
    output: () => output,
    async end(signal = 'SIGKILL') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
