import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import { ROOT } from '../expo-export';

const NO_SEGMENT = /^(\(.*\)|index)$/;
const NO_ADDRESS = /^[_+]/;

/** Every address that src/app answers, such as `/` and `/unit/[id]`. */
export function appRoutes(): string[] {
  return readdirSync(join(ROOT, 'src/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => file.replace(/\.tsx$/, '').split(sep))
    .filter((segments) => !segments.some((segment) => NO_ADDRESS.test(segment)))
    .map((segments) => `/${segments.filter((segment) => !NO_SEGMENT.test(segment)).join('/')}`)
    .sort();
}

/** Matches a path, with or without a query, that leads to the route. */
export function routePattern(route: string): RegExp {
  return new RegExp(`^${route.replace(/\[\w+\]/g, '[^/?]+')}(\\?|$)`);
}
