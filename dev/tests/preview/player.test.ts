import { readFileSync } from 'node:fs';
import { linkPath } from '@eightcount/contract/links';
import { server } from '@eightcount/server/tests/support/server';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { startPreview } from '../../preview/browser';
import { aPerson } from '../builders/people';
import { aCreator, aReadyVideo, madeByFfmpeg } from '../builders/videos';

const RED_LEFT_BLUE_RIGHT = 'color=blue:s=128x72:r=30:d=16,drawbox=w=64:h=72:c=red:t=fill';

/** Drags B from the end of the video, while A stands at 10 s. */
async function dragLoopEndTo14(page) {
  const a = await page.getByRole('slider', { name: 'Loop start' }).boundingBox();
  const b = await page.getByRole('slider', { name: 'Loop end' }).boundingBox();
  const pointsPerSec = (b.x - a.x - a.width) / 6;

  await page.mouse.move(b.x + 10, b.y + 24);
  await page.mouse.down();
  await page.mouse.move(b.x + 10 - 2 * pointsPerSec, b.y + 24, { steps: 80 });
  await page.mouse.up();
}

/** Runs in the page, and notes each frame that is shown until the video has jumped back twice. */
function watchTwoPasses(video) {
  return new Promise((resolve) => {
    const frames = [];
    const restartsAt = [];
    video.requestVideoFrameCallback(function note(now, { mediaTime }) {
      if (mediaTime < frames.at(-1)) restartsAt.push(now);
      frames.push(mediaTime);
      if (restartsAt.length < 2) video.requestVideoFrameCallback(note);
      else resolve({ frames, passSec: (restartsAt[1] - restartsAt[0]) / 1000 });
    });
  });
}

async function colourOnTheLeft(video) {
  const { data, info } = await sharp(await video.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixel = Math.round(info.height / 2) * info.width + Math.round(info.width / 4);
  const [red, , blue] = data.subarray(pixel * info.channels);
  return { red, blue };
}

test('check 9: a real video repeats only 10 s to 14 s, at half speed and mirrored', async () => {
  const content = readFileSync(madeByFfmpeg(['-f', 'lavfi', '-i', RED_LEFT_BLUE_RIGHT]));
  const { id } = await aReadyVideo(await aCreator(), { content });
  const { token } = await aPerson();
  const preview = await startPreview();
  onTestFinished(() => preview.close());
  const page = await preview.open({ apiUrl: server.url, token, link: `${linkPath('Training', id)}?atSec=10` });
  const video = page.getByTestId('mirror').locator('video');

  await page.getByRole('radio', { name: /^0[.,]5×$/ }).click();
  await page.getByRole('switch', { name: 'Mirror' }).click();
  await page.getByRole('switch', { name: 'Loop' }).click();
  await dragLoopEndTo14(page);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await page.getByText('0:11 / 0:16').waitFor();
  const { frames, passSec } = await video.evaluate(watchTwoPasses);

  // To half a second, since a busy machine drops frames and notices B late.
  expect(Math.min(...frames)).toBeCloseTo(10, 0);
  expect(Math.max(...frames)).toBeCloseTo(14, 0);
  expect(passSec).toBeGreaterThan(7);
  expect(passSec).toBeLessThan(12);
  const { red, blue } = await colourOnTheLeft(video);
  expect(blue - red).toBeGreaterThan(200);
});
