import { clientRoutes } from '@eightcount/contract/routes/clients';
import { bookWithCredit } from '@eightcount/dev/tests/builders/bookings';
import { adjustCredits, grantToClient } from '@eightcount/dev/tests/builders/clients';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aDancerWithPack, creditsLeft, reloadPass } from '@eightcount/dev/tests/builders/plans';
import { runJobs, setServerTime } from '@eightcount/dev/tests/builders/server';
import { aSession, aStudio } from '@eightcount/dev/tests/builders/studios';
import { expect, test } from 'vitest';

const onPass = (route, studio, pass) =>
  studio.owner.call(clientRoutes[route], { params: { id: studio.id, passId: pass.id } });

async function aClient(plan) {
  const studio = await aStudio({ timezone: 'Europe/Berlin' });
  return { studio, dancer: await aDancerWithPack(studio, plan) };
}

test('a client holds a granted pass at once, with its reason, and is told', async () => {
  const { studio, dancer } = await aClient();

  const granted = await grantToClient(studio, dancer, { credits: 3, reason: 'Won the battle' });

  expect(await reloadPass(dancer, granted)).toMatchObject({ source: 'grant', creditsLeft: 3, note: 'Won the battle' });
  expect(await notificationsOf(dancer, 'pass_granted')).toHaveLength(1);
});

test('someone who is no client cannot be granted a pass by their id', async () => {
  await expect(grantToClient(await aStudio(), await aPerson())).rejects.toMatchObject({ code: 'not_found' });
});

test("a granted pass lasts through its last day on the studio's clock", async () => {
  await setServerTime(new Date('2027-07-01T12:00Z'));
  const { studio, dancer } = await aClient();

  expect(await grantToClient(studio, dancer, { endsOn: '2027-07-01' })).toMatchObject({
    periodEnd: '2027-07-01T21:59:00.000Z',
  });
});

test('a grant whose last day is over is refused', async () => {
  const { studio, dancer } = await aClient();

  await expect(grantToClient(studio, dancer, { endsOn: '2020-01-01' })).rejects.toMatchObject({
    code: 'pass_ends_in_past',
  });
});

test('a granted membership runs out instead of renewing', async () => {
  const { studio, dancer } = await aClient();
  const granted = await grantToClient(studio, dancer, { kind: 'membership', credits: null });

  await setServerTime(new Date(granted.periodEnd));
  await runJobs();

  expect(await reloadPass(dancer, granted)).toMatchObject({ status: 'ended' });
});

test('a studio can end a pass that it granted', async () => {
  const { studio, dancer } = await aClient();

  expect(await onPass('endPass', studio, await grantToClient(studio, dancer))).toMatchObject({
    status: 'ended',
    creditsLeft: 0,
  });
});

test('a studio cannot end a pass that was bought', async () => {
  const { studio, dancer } = await aClient();

  await expect(onPass('endPass', studio, dancer.pass)).rejects.toMatchObject({ code: 'pass_was_bought' });
});

test('an adjustment changes the credits, and its reason is kept in the history', async () => {
  const { studio, dancer } = await aClient({ credits: 5 });

  await adjustCredits(studio, dancer.pass, 2, 'The heating was broken');

  expect(await creditsLeft(dancer)).toBe(7);
  expect((await onPass('creditHistory', studio, dancer.pass)).items).toMatchObject([
    { reason: 'adjustment', delta: 2, note: 'The heating was broken' },
    { reason: 'purchase', delta: 5 },
  ]);
});

test.each([
  { credits: 5, delta: -6, reason: 'Typo', code: 'too_few_credits' },
  { credits: 5, delta: 996, reason: 'Typo', code: 'too_many_credits' },
  { credits: null, delta: 1, reason: 'Typo', code: 'pass_unlimited' },
  { credits: 5, delta: 0, reason: 'Typo', code: 'invalid_input' },
  { credits: 5, delta: 1, reason: ' ', code: 'invalid_input' },
])('adjusting $credits credits by $delta for $reason is refused: $code', async ({ credits, delta, reason, code }) => {
  const { studio, dancer } = await aClient({ credits });

  await expect(adjustCredits(studio, dancer.pass, delta, reason)).rejects.toMatchObject({ code });
});

test('a pass that has ended takes no adjustment', async () => {
  const { studio, dancer } = await aClient();
  await setServerTime(new Date(dancer.pass.periodEnd));
  await runJobs();

  await expect(adjustCredits(studio, dancer.pass, 1)).rejects.toMatchObject({ code: 'pass_ended' });
});

test('the last credit goes to a booking or to an adjustment, not to both', async () => {
  const { studio, dancer } = await aClient({ credits: 1 });
  const session = await aSession(studio);

  const outcomes = await Promise.allSettled([bookWithCredit(dancer, session), adjustCredits(studio, dancer.pass, -1)]);

  expect(outcomes.flatMap((each) => each.reason?.status ?? [])).toEqual([409]);
  expect(await creditsLeft(dancer)).toBe(0);
});

test("an owner reaches no other studio's pass through their own", async () => {
  const { dancer } = await aClient();
  const rival = await aStudio();

  const outcomes = await Promise.allSettled([
    adjustCredits(rival, dancer.pass, 1),
    ...['pass', 'creditHistory', 'endPass'].map((route) => onPass(route, rival, dancer.pass)),
  ]);

  expect(outcomes.map((each) => each.reason?.code)).toEqual(Array(4).fill('not_found'));
});
