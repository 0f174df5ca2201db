import { placeRoutes } from '@eightcount/contract/routes/places';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { afterEach, expect, test } from 'vitest';
import { loadPostalFile } from '../../src/controllers/places/loadPostal';
import { deletePostcodesOf } from '../../src/queries/places/load';
import { server } from '../support/server';

const load = () => loadPostalFile(server.context.db, `${import.meta.dirname}/postcodes.txt`);

async function suggest(q, country?) {
  const dancer = await aPerson();
  return (await dancer.call(placeRoutes.suggest, { query: { q, country } })).items;
}

// Places outlast the reset between tests.
afterEach(() => deletePostcodesOf(server.context.db, ['DE', 'GB', 'NL']));

test("a postcode of two countries gives both, the phone's first", async () => {
  await load();

  expect(await suggest('10115', 'DE')).toMatchObject([{ name: 'Berlin' }, { name: 'New York' }]);
  expect(await suggest('10115', 'US')).toMatchObject([{ name: 'New York' }, { name: 'Berlin' }]);
});

test.each([
  ['SW1A 1AA', 'SW1A'],
  ['n1 1aa', 'N1'],
  ['1012 AB', '1012'],
])('"%s" resolves by its first part', async (typed, postcode) => {
  await load();

  expect((await suggest(typed))[0]).toMatchObject({ postcode });
});

test('a postcode on several lines counts once, and a line without a position not at all', async () => {
  expect(await load()).toBe(5);
});

test('loading a file again replaces its postcodes', async () => {
  await load();
  await load();

  expect(await suggest('SW1A')).toHaveLength(1);
});
