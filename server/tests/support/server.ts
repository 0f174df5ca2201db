import { startTestServer, type TestServer } from '@eightcount/dev/server/testServer';
import { inject } from 'vitest';

/** The server of the running test file. Each test finds it empty. */
export let server: TestServer;

export async function startServer() {
  const template = inject('template');
  server = await startTestServer(`${template}_${process.env.VITEST_POOL_ID}`, template);
  process.env.TEST_SERVER_URL = server.url;
}
