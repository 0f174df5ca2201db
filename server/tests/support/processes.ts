import { ApiClient } from '@eightcount/dev/apiClient';
import { startProcess } from '@eightcount/dev/server/processes';
import { onTestFinished } from 'vitest';
import { server } from './server';

/** One more server process, which ends with the test. `as(person)` calls it with that person's token. */
export async function aProcess(options) {
  const started = await startProcess(server, options);
  onTestFinished(() => started.end());
  return { ...started, as: (person?) => new ApiClient(started.url, person?.token) };
}
