import { expect, it } from 'vitest';

import { paths } from '../../docs/openapi.json';
import { appRoutes, routePattern } from './app-routes';

const routesFor = (path) => appRoutes().filter((route) => routePattern(route).test(path));

it('finds the route of an address', () => {
  expect(['/', '/?tag=1', '/armies', '/transfer', '/unit/a.b?x=/y'].flatMap(routesFor)).toEqual([
    '/',
    '/',
    '/armies',
    '/transfer',
    '/unit/[id]',
  ]);
  expect(['/_layout', '/+not-found', '/unit', '/unit/1/2', '/addition'].flatMap(routesFor)).toEqual([]);
});

it('shares no address with the API, which is served from the same origin', () => {
  const apiPaths = Object.keys(paths).filter((path) => 'get' in paths[path]);
  expect(apiPaths).toContain('/auth/{provider}/callback');
  expect([...apiPaths, '/openapi.json', '/socket.io/'].flatMap(routesFor)).toEqual([]);
});
