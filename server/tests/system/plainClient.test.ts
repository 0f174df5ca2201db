import { readFileSync } from 'node:fs';
import { ApiClient, formWith } from '@eightcount/dev/apiClient';
import { payAtVendor } from '@eightcount/dev/tests/builders/bookings';
import { aClientList, aTimetable } from '@eightcount/dev/tests/builders/imports';
import { aVisitor } from '@eightcount/dev/tests/builders/people';
import { newestCodeFor } from '@eightcount/dev/tests/builders/server';
import { wallClockIn } from '@eightcount/dev/tests/builders/studios';
import { aClip } from '@eightcount/dev/tests/builders/videos';
import { beforeEach, expect, test } from 'vitest';
import { server } from '../support/server';

// The main routes as a script calls them: by paths that are written out here, so that renaming one fails a test, with
// the least input, and from accounts that have skipped the app's first-run steps.

const get = (who, path) => who.call({ method: 'GET', path, reply: true });
const post = (who, path, body?) => who.call({ method: 'POST', path, reply: true }, { body });
const upload = (who, path, content) => who.send({ method: 'POST', path, reply: true }, {}, content);

async function signIn(name, role = name) {
  const email = `${name}@example.com`;
  await aVisitor().call({ method: 'POST', path: '/auth/code' }, { body: { email } });
  const { token, user } = await post(aVisitor(), '/auth/verify', { email, code: await newestCodeFor(email) });
  const person = Object.assign(new ApiClient(server.url, token), { id: user.id });
  await person.call({ method: 'PATCH', path: '/me' }, { body: { roles: [role] } });
  return person;
}

let owner, dancer, studio;

beforeEach(async () => {
  [owner, dancer] = await Promise.all([signIn('owner'), signIn('dancer')]);
  const place = { address: 'Torstraße 1', lat: 52.53, lng: 13.4, timezone: 'Europe/Berlin', currency: 'EUR' };
  studio = await post(owner, '/studios', { name: 'Studio Nord', bio: '', ...place });
});

/** The path of a session with one spot, whose door is open. */
async function aSessionPath(priceCents = 0) {
  const { items } = await post(owner, `/studios/${studio.id}/sessions`, {
    title: 'House Foundations',
    styleId: 'house',
    level: 'open',
    kind: 'class',
    localStart: wallClockIn(0.5, 'Europe/Berlin'),
    durationMin: 60,
    capacity: 1,
    priceCents,
    isPublic: true,
    repeatsWeekly: false,
    teacherId: owner.id,
  });
  return `/sessions/${items[0].id}`;
}

test.each(['/styles', '/places?q=Berlin&country=DE', '/search?q=Nord', '/sessions?lat=52.52&lng=13.4&radiusKm=5'])(
  '%s gives a list',
  async (path) => {
    await aSessionPath();

    expect(await get(dancer, path)).toEqual({ items: expect.arrayContaining([expect.anything()]), nextCursor: null });
  },
);

test('a card payment makes a ticket', async () => {
  const hold = await post(dancer, `${await aSessionPath(1500)}/bookings`, { payMethod: 'card' });

  await post(dancer, '/billing/verify', await payAtVendor(dancer, hold));

  expect((await get(dancer, '/bookings')).items).toMatchObject([{ status: 'confirmed', qrToken: expect.any(String) }]);
});

test('a cancelled spot goes to the waitlist', async () => {
  const [session, next] = [await aSessionPath(), await signIn('next', 'dancer')];
  const { id } = await post(dancer, `${session}/bookings`, { payMethod: 'free' });
  await post(next, `${session}/waitlist`, {});

  await post(dancer, `/bookings/${id}/cancel`, {});

  expect((await get(owner, `${session}/roster`)).items).toMatchObject([{ userId: next.id, status: 'confirmed' }]);
});

test.each([
  ['qrToken', 'qrToken'],
  ['bookingId', 'id'],
])('a check-in takes a %s', async (field, fieldOfTicket) => {
  const session = await aSessionPath();
  const ticket = await post(dancer, `${session}/bookings`, { payMethod: 'free' });

  const checkedIn = await post(owner, `${session}/check-ins`, { [field]: ticket[fieldOfTicket] });

  expect(checkedIn).toMatchObject({ id: ticket.id, status: 'attended' });
});

test('a session is cancelled without a body', async () => {
  const session = await aSessionPath();

  await post(owner, `${session}/cancel`);

  expect(await get(dancer, session)).toMatchObject({ status: 'cancelled', spotsLeft: 1 });
});

test.each(['teacher', 'owner'])('a new %s without a studio posts a video to the feed', async (role) => {
  const creator = await signIn('creator', role);

  const { id } = await upload(
    creator,
    '/videos',
    formWith(readFileSync(aClip()), { caption: '', styleIds: 'house,tap' }),
  );
  await server.runJobs();

  expect((await get(dancer, '/feed')).items).toEqual([await get(dancer, `/videos/${id}`)]);
});

test.each([
  ['timetable', aTimetable('House,House,open,Monday,19:00,60,Main,20,15.00,')],
  ['clients', aClientList('Ana,ana@example.com,5,2041-01-31')],
])('a file of the %s is previewed, and then saved', async (kind, text) => {
  const send = (query) =>
    upload(owner, `/studios/${studio.id}/imports/${kind}${query}`, new Blob([text], { type: 'text/csv' }));

  expect([await send('?preview=true'), await send('')]).toMatchObject([{ isSaved: false }, { isSaved: true }]);
});

test('deleting the account gives it as it last was', async () => {
  const account = await get(dancer, '/me');

  expect(await dancer.call({ method: 'DELETE', path: '/me', reply: true })).toEqual(account);
});
