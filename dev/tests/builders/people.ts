import { randomUUID } from 'node:crypto';
import { userRoutes } from '@eightcount/contract/routes/users';
import type { UserChanges } from '@eightcount/contract/schemas/users';
import { ApiClient } from '../../apiClient';
import { testRoutes } from '../../routes';

/** Someone who isn't signed in, on the server of the running test. */
export function aVisitor() {
  return new ApiClient(String(process.env.TEST_SERVER_URL));
}

/** A signed-in person who has done the first-run steps. */
export async function aPerson({
  email = `${randomUUID()}@example.com`,
  ...profile
}: UserChanges & { email?: string } = {}) {
  const visitor = aVisitor();
  const { token } = await visitor.call(testRoutes.signIn, { body: { email } });
  const api = new ApiClient(visitor.baseUrl, token);
  const user = await api.call(userRoutes.update, {
    body: { displayName: 'Dana Dancer', city: 'Berlin', lat: 52.52, lng: 13.405, acceptsTerms: true, ...profile },
  });
  return Object.assign(api, { id: user.id, email: user.email, displayName: user.displayName });
}

export type TestPerson = Awaited<ReturnType<typeof aPerson>>;

export function somePeople(count: number) {
  return Promise.all(Array.from({ length: count }, (_, index) => aPerson({ displayName: `Dancer ${index + 1}` })));
}
