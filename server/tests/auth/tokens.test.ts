import { authRoutes } from '@eightcount/contract/routes/auth';
import { userRoutes } from '@eightcount/contract/routes/users';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { expect, test } from 'vitest';

const onePersonOnTwoPhones = async () => [
  await aPerson({ email: 'ana@example.com' }),
  await aPerson({ email: 'ana@example.com' }),
];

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
