import { aVisitor } from '@eightcount/dev/tests/builders/people';
import { expect, test } from 'vitest';
import { endpoints } from '../../src/api/endpoints';

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await aVisitor().fetch('/openapi.json')).json();

  const missing = endpoints.filter(
    ({ route }) => !paths[route.path.replace(/:(\w+)/g, '{$1}')]?.[route.method.toLowerCase()],
  );

  expect(missing).toEqual([]);
});
