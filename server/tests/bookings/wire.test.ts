import { payAtVendor } from '@eightcount/dev/tests/builders/bookings';
import { aTicketAtTheDoor } from '@eightcount/dev/tests/builders/door';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aStudio } from '@eightcount/dev/tests/builders/studios';
import { expect, test } from 'vitest';
import { aFullSession, aHold, aSessionAndDancer } from './arrangements';

// Every other test goes through the contract, and so would follow a renamed path or field. Installed apps would not.

const STUDIO = 'id ownerId name bio address lat lng timezone payoutAccountId cancelWindowHours createdAt';
const SESSION = `id studioId teacherId title styleId level kind startsAt durationMin capacity priceCents currency
  repeatRuleId status isPublic spotsLeft`;
const ROSTER_ENTRY = 'id userId sessionId payMethod subscriptionId status createdAt';
const BOOKING = `${ROSTER_ENTRY} paymentRef qrToken`;

const missingFrom = (reply, fields) => fields.split(/\s+/).filter((field) => !(field in reply));

const get = async (caller, path) => (await caller.fetch(path)).json();

async function post(caller, path, body?) {
  const json = body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  return (await caller.fetch(path, { method: 'POST', ...json })).json();
}

test('POST /studios gives the studio', async () => {
  const place = { address: 'Torstraße 1', lat: 52.5, lng: 13.4, timezone: 'Europe/Berlin', currency: 'EUR' };

  const studio = await post(await aPerson(), '/studios', { name: 'Studio Nord', bio: '', ...place });

  expect(missingFrom(studio, STUDIO)).toEqual([]);
});

test('GET /studios/:id leaves the payout account out', async () => {
  const { id } = await aStudio();

  expect(missingFrom(await get(await aPerson(), `/studios/${id}`), STUDIO)).toEqual(['payoutAccountId']);
});

test('POST /studios/:id/sessions gives the sessions made', async () => {
  const { id, owner } = await aStudio();
  const what = { title: 'House', styleId: 'house', level: 'open', kind: 'class', capacity: 2, priceCents: 1500 };
  const when = { localStart: '2099-03-23T19:00', durationMin: 60, repeatsWeekly: false };

  const { items } = await post(owner, `/studios/${id}/sessions`, { ...what, ...when, isPublic: true });

  expect(missingFrom(items[0], SESSION)).toEqual([]);
});

test('GET /sessions/:id gives the session', async () => {
  const { session, dancer } = await aSessionAndDancer();

  expect(missingFrom(await get(dancer, `/sessions/${session.id}`), SESSION)).toEqual([]);
});

test('GET /sessions/:id/roster gives a list of bookings', async () => {
  const { studio, session, ticket } = await aFullSession();

  const roster = await get(studio.owner, `/sessions/${session.id}/roster`);

  expect(roster).toMatchObject({ items: [{ id: ticket.id }], nextCursor: null });
});

test('POST /sessions/:id/cancel needs no body', async () => {
  const { studio, session } = await aSessionAndDancer();

  expect(await post(studio.owner, `/sessions/${session.id}/cancel`)).toMatchObject({ status: 'cancelled' });
});

test('POST /sessions/:id/bookings gives the booking', async () => {
  const { session, dancer } = await aSessionAndDancer();

  const booking = await post(dancer, `/sessions/${session.id}/bookings`, { payMethod: 'card' });

  expect(missingFrom(booking, BOOKING)).toEqual([]);
});

test('POST /sessions/:id/waitlist gives the booking', async () => {
  const { session } = await aFullSession();

  expect(await post(await aPerson(), `/sessions/${session.id}/waitlist`, {})).toMatchObject({ status: 'waitlisted' });
});

test('POST /bookings/:id/cancel gives the booking', async () => {
  const { dancer, ticket } = await aFullSession();

  expect(await post(dancer, `/bookings/${ticket.id}/cancel`, {})).toMatchObject({ status: 'cancelled' });
});

test('GET /bookings gives a list of tickets', async () => {
  const { dancer, ticket } = await aFullSession();

  expect(await get(dancer, '/bookings')).toEqual({ items: [ticket], nextCursor: null });
});

test('POST /billing/verify gives the booking, which names its payment', async () => {
  const { dancer, hold } = await aHold();
  const { providerRef } = await payAtVendor(dancer, hold);

  expect(await post(dancer, '/billing/verify', { providerRef })).toMatchObject({
    booking: { paymentRef: providerRef },
  });
});

test.each([
  ['qrToken', 'qrToken'],
  ['bookingId', 'id'],
])('POST /sessions/:id/check-ins takes a %s, and gives the booking', async (name, field) => {
  const { owner, session, ticket } = await aTicketAtTheDoor(await aStudio());

  const booking = await post(owner, `/sessions/${session.id}/check-ins`, { [name]: ticket[field] });

  expect(missingFrom(booking, ROSTER_ENTRY)).toEqual([]);
});
