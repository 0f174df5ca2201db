import { userRoutes } from '@eightcount/contract/routes/users';
import { aPerson, aVisitor } from '@eightcount/dev/tests/builders/people';
import { expect, test } from 'vitest';

test('a change leaves the other fields as they were', async () => {
  const ana = await aPerson({ displayName: 'Ana', favStyles: ['house'] });

  const changed = await ana.call(userRoutes.update, { body: { language: 'de' } });

  expect(changed).toMatchObject({ displayName: 'Ana', favStyles: ['house'], language: 'de' });
});

test('a time zone that does not exist is refused', async () => {
  const ana = await aPerson();

  await expect(ana.call(userRoutes.update, { body: { timezone: 'Europe/Atlantis' } })).rejects.toThrow(
    'unknown_timezone',
  );
});

test('bad input is refused with the name of its field', async () => {
  const ana = await aPerson();

  const change = ana.call(userRoutes.update, { body: { displayName: '   ' } });

  await expect(change).rejects.toMatchObject({ status: 400, code: 'invalid_input', details: { field: 'displayName' } });
});

test('there are at least 30 styles', async () => {
  const { items } = await aVisitor().call(userRoutes.styles);

  expect(items.length).toBeGreaterThanOrEqual(30);
});

test('a request without a body may still call itself JSON', async () => {
  const ana = await aPerson();

  const reply = await ana.fetch('/me/picture', { method: 'DELETE', headers: { 'content-type': 'application/json' } });

  expect(reply.status).toBe(200);
});

test('no cache may keep a personal reply', async () => {
  const reply = await (await aPerson()).fetch('/me');

  expect(reply.headers.get('cache-control')).toBe('no-store');
});
