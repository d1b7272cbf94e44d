import type { Href } from 'expo-router';

import { paramsOf, type UnitFilter } from '@/lib/collection/unit-filter';

/** Opens Collection on exactly the units that `filterUnits` gives for this filter. */
export function collectionLink(filter: UnitFilter): Href {
  return { pathname: '/', params: paramsOf(filter) };
}

export function factionLink(id: string): Href {
  return { pathname: '/faction/[id]', params: { id } };
}

export function unitLink(id: string): Href {
  return { pathname: '/unit/[id]', params: { id } };
}
