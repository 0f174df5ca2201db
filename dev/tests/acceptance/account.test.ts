import { discoverRoutes } from '@eightcount/contract/routes/discover';
import { expect, test } from '@jest/globals';
import { figuresOfTheseDays } from '../builders/account';
import { bookByCard, spotsLeftIn } from '../builders/bookings';
import { runJobs } from '../builders/server';
import { aSession, aStudio } from '../builders/studios';
import { aCreator } from '../builders/videos';
import { openApp, switchTo } from '../support/app';
import { answerAlert, findControl, findText, tap, type } from '../support/hands';

test('check 12: deleting an account refunds and cancels its booking, and takes its profile out of search', async () => {
  const [studio, yasmin] = [await aStudio(), await aCreator('Yasmin Okafor')];
  const session = await aSession(studio, { capacity: 2, priceCents: 1500 });
  await bookByCard(yasmin, session);
  expect((await studio.owner.call(discoverRoutes.search, { query: { q: 'Yasmin' } })).items).toHaveLength(1);

  openApp({ as: yasmin });
  await tap('Me', 'Settings', 'Delete account');
  await findText(/€15.00 is refunded/);
  await tap('Delete my account');
  await answerAlert('Delete');
  await findControl('Send code');
  await runJobs();

  expect(await spotsLeftIn(studio.owner, session)).toBe(2);
  expect(await figuresOfTheseDays(studio)).toMatchObject({ paidCents: 1500, refundedCents: 1500 });

  await switchTo(studio.owner);
  await tap('Discover', 'Search');
  await type('Teacher, studio or class', 'Yasmin');
  expect(await findText(/We found nothing by that name/)).toBeOnTheScreen();
});
