import { notificationRoutes } from '@eightcount/contract/routes/notifications';
import { reportReason } from '@eightcount/contract/schemas/community';
import { notificationKind } from '@eightcount/contract/schemas/notifications';
import { bookWithCredit } from '@eightcount/dev/tests/builders/bookings';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aPlan, buyPlan } from '@eightcount/dev/tests/builders/plans';
import { aSession, aStudio } from '@eightcount/dev/tests/builders/studios';
import { expect, test } from 'vitest';
import { server } from '../support/server';
import { cancelClassOf, tell } from './support';

const unreadOf = async (person) => (await person.call(notificationRoutes.unread)).count;

async function aPersonWithNews(count) {
  const person = await aPerson();
  for (let told = 0; told < count; told++) await tell(person, 'posting_stopped');
  return Object.assign(person, { news: await notificationsOf(person) });
}

test("a cancellation gives the studio's time, the refund and the note, and leads to the ticket", async () => {
  const dancer = await aPerson({ timezone: 'Europe/Berlin' });

  const booking = await cancelClassOf(dancer, 'The {{floor}} is wet');

  expect(await notificationsOf(dancer)).toMatchObject([
    {
      title: 'Cancelled: House Foundations',
      body: 'Studio Nord has cancelled the session on Tue 15 Jan at 19:00. €15.00 is on its way back to you.\n“The {{floor}} is wet”',
      link: `/tickets/${booking.id}`,
    },
  ]);
});

test.each(['en', 'de'])('every kind and reason has whole sentences in %s', async (language) => {
  const [dancer, studio] = [await aPerson({ language }), await aStudio()];
  const pass = await buyPlan(dancer, await aPlan(studio));
  const { id: bookingId, sessionId } = await bookWithCredit(dancer, await aSession(studio));
  const payload = {
    sessionId,
    bookingId,
    subscriptionId: pass.id,
    expiresAt: pass.periodEnd,
    credits: 2,
    content: 'video',
  };

  for (const kind of notificationKind.options) await tell(dancer, kind, payload);
  for (const reason of reportReason.options) await tell(dancer, 'posting_stopped', { reason });

  const texts = (await notificationsOf(dancer)).map(({ title, body }) => `${title} ${body}`);
  expect(texts).toHaveLength(notificationKind.options.length + reportReason.options.length);
  expect(texts.filter((text) => /_|reasons\.|\{\{| {2}| \./.test(text))).toEqual([]);
});

test('pages of notifications from one moment hold each once', async () => {
  server.clock.set(new Date());
  const ana = await aPersonWithNews(5);

  const first = await ana.call(notificationRoutes.list, { query: { limit: 3 } });
  const second = await ana.call(notificationRoutes.list, { query: { limit: 3, cursor: first.nextCursor } });

  expect([...first.items, ...second.items]).toEqual(ana.news);
});

test('reading one lowers the unread count by one', async () => {
  const ana = await aPersonWithNews(3);

  await ana.call(notificationRoutes.markRead, { params: { id: ana.news[0].id } });

  expect(await unreadOf(ana)).toBe(2);
});

test("marking all as read leaves other people's alone", async () => {
  const [ana, ben] = [await aPersonWithNews(2), await aPersonWithNews(1)];

  await ana.call(notificationRoutes.markAllRead);

  expect([await unreadOf(ana), await unreadOf(ben)]).toEqual([0, 1]);
});

test("nobody can mark another's notification as read", async () => {
  const [ana, ben] = [await aPersonWithNews(1), await aPerson()];

  await ben.call(notificationRoutes.markRead, { params: { id: ana.news[0].id } });

  expect(await unreadOf(ana)).toBe(1);
});
