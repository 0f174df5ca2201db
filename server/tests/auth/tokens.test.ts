import { accountRoutes } from '@eightcount/contract/routes/account';
import { authRoutes } from '@eightcount/contract/routes/auth';
import { userRoutes } from '@eightcount/contract/routes/users';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { deleteTokens } from '../../src/queries/auth/tokens';
import { server } from '../support/server';

const onePersonOnTwoPhones = async () => [
  await aPerson({ email: 'ana@example.com' }),
  await aPerson({ email: 'ana@example.com' }),
];

function aSocketWith(auth) {
  const socket = io(server.url, { forceNew: true, reconnection: false, transports: ['websocket'], auth });
  onTestFinished(() => void socket.disconnect());
  const next = (event) => new Promise((resolve) => socket.once(event, resolve));
  return { connected: next('connect'), refused: next('connect_error'), closed: next('disconnect') };
}

const aSocketOf = ({ token }) => aSocketWith({ authorization: `Bearer ${token}` });

test('a token is not stored in the clear', async () => {
  const ana = await aPerson();

  const rows = await server.context.db.selectFrom('tokens').selectAll().execute();

  expect(rows).toMatchObject([{ userId: ana.id }]);
  expect(JSON.stringify(rows)).not.toContain(ana.token);
});

test('signing out revokes the token', async () => {
  const ana = await aPerson();

  await ana.call(authRoutes.signOut);

  await expect(ana.call(userRoutes.me)).rejects.toThrow('signed_out');
});

test('signing out leaves the other phone signed in', async () => {
  const [phone, otherPhone] = await onePersonOnTwoPhones();

  await phone.call(authRoutes.signOut);

  expect(await otherPhone.call(userRoutes.me)).toMatchObject({ id: phone.id });
});

test('signing out everywhere revokes the other phone too', async () => {
  const [phone, otherPhone] = await onePersonOnTwoPhones();

  await phone.call(authRoutes.signOutEverywhere);

  await expect(otherPhone.call(userRoutes.me)).rejects.toThrow('signed_out');
});

test.each([{}, { authorization: 'Bearer unknown' }, { authorization: { toString: null } }])(
  'a socket that brings %j is refused',
  async (auth) => {
    expect(await aSocketWith(auth).refused).toBeInstanceOf(Error);
  },
);

test.each([
  ['signing out', authRoutes.signOut],
  ['deleting the account', accountRoutes.delete],
])('%s closes the socket', async (_, route) => {
  const ana = await aPerson();
  const { connected, closed } = aSocketOf(ana);
  await connected;

  await ana.call(route);

  expect(await closed).toBe('io server disconnect');
});

test('a socket whose token is revoked just after its handshake found it is closed', async () => {
  const ana = await aPerson();
  const executor = server.context.db.getExecutor();
  const spy = vi.spyOn(executor, 'executeQuery').mockImplementationOnce(async (tokenQuery) => {
    spy.mockRestore();
    const found = await executor.executeQuery(tokenQuery);
    await deleteTokens(server.context.db, ana.id);
    return found;
  });

  expect(await aSocketOf(ana).closed).toBe('transport close');
});
