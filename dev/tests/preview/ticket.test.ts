import { linkPath } from '@eightcount/contract/links';
import { server } from '@eightcount/server/tests/support/server';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { startPreview } from '../../preview/browser';
import { bookByCard } from '../builders/bookings';
import { aPerson } from '../builders/people';
import { aSession, aStudio } from '../builders/studios';

/** Reads only dark on light, as the plainest scanner does. */
async function scan(picture: Buffer) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })?.data;
}

test("a ticket's code scans from a small phone in the dark theme, without scrolling", async () => {
  const dancer = await aPerson();
  const ticket = await bookByCard(dancer, await aSession(await aStudio()));
  const preview = await startPreview();
  onTestFinished(() => preview.close());
  const page = await preview.open({
    apiUrl: server.url,
    token: dancer.token,
    link: linkPath('Ticket', ticket.id),
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  });

  await page.getByRole('img', { name: 'Check-in QR code' }).waitFor();

  expect(await scan(await page.screenshot())).toBe(ticket.qrToken);
});
