import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { aCreator, anUpload, aReadyVideo } from '@eightcount/dev/tests/builders/videos';
import { subHours } from 'date-fns';
import { afterEach, expect, test, vi } from 'vitest';
import { server } from '../support/server';
import { storedFiles } from './inspect';
import { videoAs } from './listed';

afterEach(() => void vi.restoreAllMocks());

const aWorkFolderOf = (videoId) => mkdtemp(path.join(tmpdir(), `eightcount-encode-${videoId}-`));
const backdate = (entry, hours) => utimes(entry, new Date(), subHours(new Date(), hours));

async function anUnfinishedFile(name, hoursOld) {
  const file = path.join(server.context.settings.MEDIA_DIR, 'partial', name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, 'first bytes');
  await backdate(file, hoursOld);
}

test('a file that its request neither kept nor removed goes after a day', async () => {
  vi.spyOn(server.context.media, 'remove').mockRejectedValueOnce(new Error('The store is down'));
  await expect(anUpload(await aCreator(), { styleIds: [] })).rejects.toThrow('invalid_input');
  expect(storedFiles()).toHaveLength(1);

  server.clock.advance({ hours: 26 });
  await server.runJobs();

  expect(storedFiles()).toEqual([]);
});

test('an original that waits two days for a worker is kept', async () => {
  const teacher = await aCreator();
  const video = await anUpload(teacher);
  vi.spyOn(server.context.encoder, 'encode').mockRejectedValueOnce(new Error('Killed'));

  server.clock.advance({ days: 2 });
  await server.runJobs();
  await server.runJobs();

  expect(await videoAs(teacher, video)).toMatchObject({ status: 'ready' });
});

test('the next upload clears an unfinished file that is a day old, and no newer one', async () => {
  await anUnfinishedFile('abandoned.partial', 25);
  await anUnfinishedFile('slow.partial', 1);

  const { id } = await anUpload(await aCreator());

  expect(storedFiles()).toEqual([`${id}.original`, 'slow.partial']);
});

test("a video's next try clears its killed worker's folder", async () => {
  const folder = await aWorkFolderOf((await anUpload(await aCreator())).id);

  await server.runJobs();

  expect(existsSync(folder)).toBe(false);
});

test("any encoding clears another video's folder that is a day old", async () => {
  const folder = await aWorkFolderOf(randomUUID());
  await backdate(folder, 25);

  await aReadyVideo(await aCreator());

  expect(existsSync(folder)).toBe(false);
});
