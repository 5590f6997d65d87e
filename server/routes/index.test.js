import { allEndpoints } from '@cyclist-safety/shared/contract';
import { expect, test } from 'vitest';
import { handlers } from './index.js';

const routesOf = (endpoints) => endpoints.map(({ method, path }) => `${method} ${path}`).sort();

test('every endpoint of the contract has exactly one handler, and no handler stands outside it', () => {
  const mounted = routesOf(handlers.map(({ endpoint }) => endpoint));
  expect(mounted).toEqual([...new Set(routesOf(allEndpoints))]);
});
