import { pathOf } from '@eightcount/contract/route';
import { ApiClient } from '@eightcount/dev/apiClient';
import { tourEveryRoute } from '@eightcount/dev/tour';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { endpoints } from '../../src/api/endpoints';
import { server } from '../support/server';

const NOBODY = '00000000-0000-4000-8000-000000000000';
const ALWAYS_TRIED = ['a\0b', 2 ** 31, NOBODY];
const SOMETIMES_TRIED = [
  null,
  true,
  [],
  {},
  -1,
  0,
  0.5,
  1e308,
  '',
  ' ',
  "%_\\'",
  'x'.repeat(5000),
  '\ud800',
  '0000-01-01',
  '2099-12-31',
  '2027-02-30T25:00',
  '9999-12-31T23:59:59.999Z',
  `9999999999999_${NOBODY}`,
];
const BROKEN_BODIES = [
  ['application/json', '{'],
  ['application/json', 'null'],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/json', JSON.stringify({ text: 'x'.repeat(70_000) })],
  ['text/csv', '\0"\n,'],
  ['multipart/form-data', ''],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
  ],
];

let seed = 8;
const badValues = () => [
  ...ALWAYS_TRIED,
  ...fc.sample(fc.constantFrom(...SOMETIMES_TRIED), { numRuns: 4, seed: seed++ }),
];
const inUrl = (value) => String(value).toWellFormed();

/** A call that worked, with one field at a time spoilt, those that it left out included. */
function* spoilt({ route, input }) {
  const withJson = (changed) => [pathOf(route, changed), 'application/json', JSON.stringify(changed.body)];

  for (const part of ['params', 'query', 'body']) {
    for (const field of Object.keys({ ...route[part]?.shape, ...input[part] })) {
      for (const value of badValues()) {
        yield withJson({ ...input, [part]: { ...input[part], [field]: part === 'body' ? value : inUrl(value) } });
      }
    }
  }
  if (route.body || route.upload) for (const broken of BROKEN_BODIES) yield [pathOf(route, input), ...broken];
}

async function serverErrorsFrom(calls) {
  const errors = [];
  for (const call of calls.filter(({ route }) => !route.path.startsWith('/dev/'))) {
    for (const [path, type, body] of spoilt(call)) {
      const headers = body === undefined ? {} : { 'content-type': type };
      const reply = await new ApiClient(server.url, call.token).fetch(path, {
        method: call.route.method,
        headers,
        body,
      });
      await reply.arrayBuffer();
      if (reply.status >= 500) errors.push(`${call.route.method} ${path.slice(0, 200)} ${body?.slice(0, 300)}`);
    }
  }
  return errors;
}

const onePerRoute = (calls) => [...new Map(calls.map((call) => [call.route, call])).values()];

test('the tour calls every route', async () => {
  const { calls, undo } = await tourEveryRoute(server);
  await undo();

  const missed = endpoints.filter(({ route }) => !calls.some((call) => call.route === route));

  expect(missed.map(({ route }) => `${route.method} ${route.path}`)).toEqual([]);
});

test('bad input never gives a 5xx on a route that reads, makes or changes', async () => {
  const { calls } = await tourEveryRoute(server);

  expect(await serverErrorsFrom(onePerRoute(calls))).toEqual([]);
});

test('bad input never gives a 5xx on a route that deletes or cancels', async () => {
  const { calls, undo } = await tourEveryRoute(server);
  calls.length = 0;
  await undo({ keepsAccounts: true });

  expect(await serverErrorsFrom(onePerRoute(calls))).toEqual([]);
});
