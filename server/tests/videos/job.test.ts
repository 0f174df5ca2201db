import { videoRoutes } from '@eightcount/contract/routes/videos';
import { aCreator, anUpload, aReadyVideo } from '@eightcount/dev/tests/builders/videos';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { run } from '../../src/adapters/ffmpeg/run';
import { encodeVideo } from '../../src/controllers/videos/encode';
import { server } from '../support/server';
import { storedFiles } from './inspect';
import { videoAs } from './listed';
import { clips } from './phoneClips';

let teacher;

beforeEach(async () => {
  teacher = await aCreator();
});
afterEach(() => void vi.restoreAllMocks());

const watchEncoder = () => vi.spyOn(server.context.encoder, 'encode');

function whileEncoding(action) {
  const { encode } = server.context.encoder;
  watchEncoder().mockImplementationOnce((request) => action().then(() => encode(request)));
}

test('a bad file is never tried again', async () => {
  const encode = watchEncoder();

  await aReadyVideo(teacher, { content: clips.text() });
  await server.runJobs();

  expect(encode).toHaveBeenCalledTimes(1);
});

test('a video waits out an outage of the media store', async () => {
  const video = await anUpload(teacher);
  vi.spyOn(server.context.media, 'write').mockRejectedValueOnce(new Error('The store is down'));

  await server.runJobs();
  expect(await videoAs(teacher, video)).toMatchObject({ status: 'processing' });

  await server.runJobs();
  expect(await videoAs(teacher, video)).toMatchObject({ status: 'ready' });
});

test('an encoder that was killed gets another try', async () => {
  watchEncoder().mockRejectedValueOnce(new Error('Killed'));
  const video = await anUpload(teacher);

  await server.runJobs();
  await server.runJobs();

  expect(await videoAs(teacher, video)).toMatchObject({ status: 'ready' });
});

test('a file that crashes the encoder five times fails', async () => {
  watchEncoder().mockRejectedValue(new Error('Segmentation fault'));
  const video = await anUpload(teacher);

  for (let tries = 0; tries < 5; tries++) await server.runJobs();

  expect(await videoAs(teacher, video)).toMatchObject({ status: 'failed', failureReason: 'encoding_failed' });
});

test('ffmpeg is stopped at its time limit', async () => {
  const endless = ['-v', 'error', '-re', '-f', 'lavfi', '-i', 'color=s=16x16', '-f', 'null', '-'];

  await expect(run('ffmpeg', endless, { timeLimitSec: 0.1 })).rejects.toMatchObject({ reason: 'encoding_failed' });
});

test('a second worker is turned away from a video that is being encoded', async () => {
  const { id: videoId } = await anUpload(teacher);
  const onRefusal = vi.fn();
  whileEncoding(() => encodeVideo(server.context, { videoId }).catch(onRefusal));

  await server.runJobs();

  expect(onRefusal).toHaveBeenCalledWith(new Error('Another worker is encoding this video'));
});

test('a job that runs again after its video is ready changes nothing', async () => {
  const video = await aReadyVideo(teacher);

  await encodeVideo(server.context, { videoId: video.id });

  expect(await videoAs(teacher, video)).toEqual(video);
});

test('a video that is removed during its encoding stays removed, and leaves no file', async () => {
  const { id } = await anUpload(teacher);
  whileEncoding(() => teacher.call(videoRoutes.remove, { params: { id } }).then(server.runJobs));

  await server.runJobs();

  await expect(videoAs(teacher, { id })).rejects.toMatchObject({ code: 'not_found' });
  expect(storedFiles()).toEqual([]);
});
