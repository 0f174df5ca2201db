import { authRoutes } from '@eightcount/contract/routes/auth';
import { placeRoutes } from '@eightcount/contract/routes/places';
import { ApiClient } from '@eightcount/dev/apiClient';
import { testRoutes, vendorRoutes } from '@eightcount/dev/routes';
import { startProcess } from '@eightcount/dev/server/processes';
import { holdSpot, payAtVendor, verifyPayment } from '@eightcount/dev/tests/builders/bookings';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { newestCodeFor } from '@eightcount/dev/tests/builders/server';
import { aSession, aStudio } from '@eightcount/dev/tests/builders/studios';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { server } from '../support/server';

let production;
beforeAll(async () => void (production = await startProcess(server, { part: 'api' })));
afterAll(() => production.end());

const inProduction = (person?) => new ApiClient(production.url, person?.token);

test.each(Object.values({ ...vendorRoutes, ...testRoutes }))('production has no $path', async ({ method, path }) => {
  const reply = await inProduction().fetch(path, { method });

  expect(reply.status).toBe(404);
});

test("production accepts no receipt of the fake vendor's", async () => {
  const dancer = await aPerson();
  const receipt = await payAtVendor(dancer, await holdSpot(dancer, await aSession(await aStudio())));

  await expect(verifyPayment(inProduction(dancer), receipt)).rejects.toThrow('payments_unavailable');
});

test('the log holds no address, code, token or query string', async () => {
  const email = 'ana@example.com';
  await inProduction().call(authRoutes.requestCode, { body: { email } });
  const code = await newestCodeFor(email);
  const signIn = await inProduction().call(authRoutes.verifyCode, { body: { email, code } });
  await inProduction(signIn).call(placeRoutes.suggest, { query: { q: 'Springfield' } });

  await expect.poll(production.output).toContain('"route":"/places"');

  expect(production.output()).not.toMatch(new RegExp(`${email}|"${code}"|${signIn.token}|Springfield`));
});
