import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { mediaUrl } from '../../src/core/mediaLinks';
import { server } from '../support/server';

async function aLinkTo(content: string) {
  await server.context.media.write('clip.mp4', Readable.from([content]));
  return mediaUrl(server.context, 'clip.mp4');
}

test.each([
  ['bytes=2-4', '234', 'bytes 2-4/10'],
  ['bytes=7-', '789', 'bytes 7-9/10'],
  ['bytes=-2', '89', 'bytes 8-9/10'],
])('the range %s gives those bytes', async (range, bytes, contentRange) => {
  const reply = await fetch(await aLinkTo('0123456789'), { headers: { range } });

  expect([reply.status, await reply.text(), reply.headers.get('content-range')]).toEqual([206, bytes, contentRange]);
});

test('a range past the end is refused', async () => {
  const reply = await fetch(await aLinkTo('0123456789'), { headers: { range: 'bytes=10-' } });

  expect(reply.status).toBe(416);
});

test("one file's signature opens no other file", async () => {
  const link = await aLinkTo('video');

  expect((await fetch(link.replace('clip.mp4', 'other.mp4'))).status).toBe(403);
});

test('a link stays the same for hours, so that phones can cache by it', async () => {
  server.clock.set('2027-03-01T01:00:00Z');
  const link = await aLinkTo('video');

  server.clock.advance({ hours: 10 });

  expect(await aLinkTo('video')).toBe(link);
});

test('a link is dead after a day', async () => {
  const link = await aLinkTo('video');

  server.clock.advance({ hours: 24 });

  expect((await fetch(link)).status).toBe(403);
});
