import { rm, writeFile } from 'node:fs/promises';
import { authRoutes } from '@eightcount/contract/routes/auth';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { aVisitor } from '@eightcount/dev/tests/builders/people';
import { aCreator, anUpload, aReadyVideo } from '@eightcount/dev/tests/builders/videos';
import { expect, test } from 'vitest';
import { recurring } from '../../src/jobs/job';
import { startWorker } from '../../src/jobs/worker';
import { server } from '../support/server';

test('a mail server that hangs ends in a retry message', async () => {
  server.mailbox.state = 'hanging';

  const request = aVisitor().call(authRoutes.requestCode, { body: { email: 'ana@example.com' } });

  await expect(request).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
});

test('an upload to an unwritable media store asks for a retry, which later makes the one video', async () => {
  const creator = await aCreator();
  // A file in the folder's place stops root too, which permissions would not.
  await writeFile(server.context.settings.MEDIA_DIR, '');
  await expect(anUpload(creator)).rejects.toMatchObject({ status: 503, code: 'unavailable' });

  await rm(server.context.settings.MEDIA_DIR);
  await aReadyVideo(creator);

  expect(await creator.call(videoRoutes.own, { query: {} })).toMatchObject({ items: [{ status: 'ready' }] });
});

test('with three workers, a recurring job runs once in its interval', async () => {
  let runs = 0;
  const job = recurring('count-runs', 3600, async () => void runs++);
  await server.boss.createQueue(job.queue.name);

  await Promise.all([1, 2, 3].map(() => startWorker(server.context, server.boss, [job]).stop()));

  expect(runs).toBe(1);
});
