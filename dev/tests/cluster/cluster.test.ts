import path from 'node:path';
import { authRoutes } from '@eightcount/contract/routes/auth';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { server } from '@eightcount/server/tests/support/server';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../apiClient';
import { startProcess } from '../../server/processes';
import { bookFree } from '../builders/bookings';
import { aPerson } from '../builders/people';
import { aSession, aStudio } from '../builders/studios';
import { aCreator, anUpload } from '../builders/videos';
import { startSeaweed } from './seaweed';

let store, first, worker, third;

beforeAll(async () => {
  store = await startSeaweed();
  // The processes share PostgreSQL and the bucket, and no folder.
  const start = (part, index) =>
    startProcess(server, {
      part,
      settings: { S3_URL: store.url, MEDIA_DIR: path.join(server.context.settings.MEDIA_DIR, String(index)) },
    });
  [first, worker, third] = await Promise.all(['api', 'worker', 'api'].map(start));
});

afterAll(() => Promise.all([first?.end(), worker?.end(), third?.end(), store?.stop()]));

const on = ({ url }, person?) => new ApiClient(url, person?.token);

async function aSocketOn({ url }, person) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    extraHeaders: { authorization: `Bearer ${person.token}` },
  });
  const heard = {};
  socket.onAny((name, payload) => (heard[name] = payload));
  onTestFinished(() => void socket.close());
  await expect.poll(() => socket.connected).toBe(true);
  return { socket, heard };
}

async function aVideoThroughAllThree(creator) {
  const { id } = await anUpload(on(first, creator));
  const load = () => on(third, creator).call(videoRoutes.get, { params: { id } });
  await expect.poll(load).toMatchObject({ status: 'ready' });
  return load();
}

test('a video is uploaded on one process, encoded on a second and played on a third', async () => {
  const video = await aVideoThroughAllThree(await aCreator());

  const reply = await fetch(video.playbackUrl, { headers: { range: 'bytes=4-7' } });

  expect([new URL(reply.url).origin, reply.status, await reply.text()]).toEqual([third.url, 206, 'ftyp']);
});

test("a removed video's files leave the bucket", async () => {
  const creator = await aCreator();
  const video = await aVideoThroughAllThree(creator);

  await on(first, creator).call(videoRoutes.remove, { params: { id: video.id } });

  await expect.poll(store.keys).not.toContain(path.basename(new URL(video.playbackUrl).pathname));
});

test('a booking on one process is heard on another', async () => {
  const session = await aSession(await aStudio(), { capacity: 5, priceCents: 0 });
  const dancer = await aPerson();
  const { socket, heard } = await aSocketOn(third, dancer);
  socket.emit('session:watch', session.id);

  await bookFree(on(first, dancer), session);

  await expect
    .poll(() => heard)
    .toMatchObject({ 'session:spots': { spotsLeft: 4 }, 'booking:update': { status: 'confirmed' } });
});

test('signing out on one process closes the socket on another', async () => {
  const dancer = await aPerson();
  const { socket } = await aSocketOn(third, dancer);

  await on(first, dancer).call(authRoutes.signOut);

  await expect.poll(() => socket.connected).toBe(false);
});

test('the 30 seconds between two codes hold across processes', async () => {
  const body = { email: 'ana@example.com' };
  await on(first).call(authRoutes.requestCode, { body });

  await expect(on(third).call(authRoutes.requestCode, { body })).rejects.toThrow('code_too_soon');
});
