import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { aPerson, somePeople } from '@eightcount/dev/tests/builders/people';
import { aSession, aStudio } from '@eightcount/dev/tests/builders/studios';
import { expect, test } from 'vitest';

const book = (dancer, session, payMethod) =>
  dancer.call(bookingRoutes.book, { params: { id: session.id }, body: { payMethod } });

test('50 dancers at once on 2 spots leave 2 taken and 48 told that it is full', async () => {
  const session = await aSession(await aStudio(), { capacity: 2, priceCents: 0 });
  const dancers = await somePeople(50);

  const outcomes = await Promise.allSettled(dancers.map((dancer) => book(dancer, session, 'free')));

  expect(outcomes.filter((each) => each.status === 'fulfilled')).toHaveLength(2);
  expect(outcomes.filter((each) => each.reason?.code === 'session_full')).toHaveLength(48);
});

test('a card booking holds its spot while it is being paid', async () => {
  const session = await aSession(await aStudio(), { capacity: 2 });
  const dancer = await aPerson();

  await book(dancer, session, 'card');

  expect(await dancer.call(sessionRoutes.get, { params: { id: session.id } })).toMatchObject({ spotsLeft: 1 });
});

test('a double tap gives one ticket', async () => {
  const session = await aSession(await aStudio(), { priceCents: 0 });
  const dancer = await aPerson();

  const [first] = await Promise.all([book(dancer, session, 'free'), book(dancer, session, 'free')]);

  expect(await dancer.call(bookingRoutes.list, { query: {} })).toMatchObject({ items: [{ id: first.id }] });
});
