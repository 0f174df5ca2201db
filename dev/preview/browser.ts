import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SetupError } from '@eightcount/server/src/config/settings';
import serveStatic from '@fastify/static';
import Fastify from 'fastify';
import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';
import { DATA_DIR, DEV_DIR } from '../paths';

const EXPORT_DIR = path.join(DATA_DIR, 'preview');

export interface Preview {
  /** A phone-sized page of its own, signed in if there is a token. */
  open(options: BrowserContextOptions & { apiUrl: string; token?: string; link?: string }): Promise<Page>;
  close(): Promise<void>;
}

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!found) throw new SetupError('Chromium is not on the PATH: install it, or set CHROMIUM_PATH.');
  return found;
}

export async function exportPreview(): Promise<void> {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const command = ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIR];
  // Left to itself, Metro uses only one of two cores.
  const workers = ['--max-workers', String(availableParallelism())];
  await promisify(execFile)('npx', [...command, ...workers], { cwd: DEV_DIR, env });
}

/** Serves the exported preview on loopback, and starts a headless Chromium for it. */
export async function startPreview(): Promise<Preview> {
  const site = Fastify({ forceCloseConnections: true });
  await site.register(serveStatic, { root: EXPORT_DIR });
  site.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const origin = await site.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--autoplay-policy=no-user-gesture-required'],
  });

  return {
    async open({ apiUrl, token, link = '/', ...options }) {
      const localStorage = [{ name: 'apiUrl', value: apiUrl }, ...(token ? [{ name: 'token', value: token }] : [])];
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        locale: 'en-DE',
        timezoneId: 'Europe/Berlin',
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      await page.goto(origin + link);
      return page;
    },
    async close() {
      await browser.close();
      await site.close();
    },
  };
}
