import { pathOf } from '@eightcount/contract/route';
import { userRoutes } from '@eightcount/contract/routes/users';
import { ApiClient } from '@eightcount/dev/apiClient';
import { tourEveryRoute } from '@eightcount/dev/tour';
import { expect, test } from 'vitest';
import { server } from '../support/server';

/** Where a studio reads back an address that it typed itself. */
const TYPED_BY_THE_STUDIO = /^\/studios\/:id\/(clients|grants|exports|teachers)/;

/** Gives the person a position that nobody shares, and lists all that is theirs alone. */
async function withSecrets(token, index) {
  const person = new ApiClient(server.url, token);
  const { id, email, lat } = await person.call(userRoutes.update, { body: { lat: Number(`52.5198765${index}1`) } });
  const { db } = server.context;
  const bookings = await db.selectFrom('bookings').select('qrToken').where('userId', '=', id).execute();
  const grant = await db.selectFrom('passGrants').select('email').where('email', '=', email).executeTakeFirst();
  const secrets = [email, String(lat), token, ...bookings.map(({ qrToken }) => qrToken)];
  return Object.assign(person, { secrets, typedEmail: grant?.email });
}

const secretsIn = (reply, route, { secrets, typedEmail }) =>
  secrets.filter((each) => reply.includes(each) && !(each === typedEmail && TYPED_BY_THE_STUDIO.test(route.path)));

test("no route that reads gives anyone another's address, position, sign-in token or QR token", async () => {
  const { calls } = await tourEveryRoute(server);
  const people = await Promise.all([...new Set(calls.flatMap(({ token }) => token ?? []))].map(withSecrets));

  const leaks = [];
  for (const { route, input } of calls.filter((call) => call.route.method === 'GET')) {
    for (const reader of people) {
      const reply = await (await reader.fetch(pathOf(route, input))).text();
      const found = people.filter((other) => other !== reader).flatMap((other) => secretsIn(reply, route, other));
      leaks.push(...found.map((secret) => `${route.path}: ${secret}`));
    }
  }

  expect(people).toHaveLength(5);
  expect(leaks).toEqual([]);
});
