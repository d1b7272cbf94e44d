import { groupBy } from '@/lib/lists/group-by';
import { sortByName } from '@/lib/lists/sort-by-name';
import { foldName } from '@/lib/search/fold-name';

import type { OwnedUnit } from './shown-unit';

const MOST_SUGGESTIONS = 4;

/** The fullest first. */
export function locationsInUse(units: readonly Pick<OwnedUnit, 'location'>[]): string[] {
  const places = groupBy(units, ({ location }) => location ?? '');
  places.delete('');
  return sortByName(places, ([place]) => place)
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([place]) => place);
}

/** The places that complete what is typed. Once it names a place in use, the others that it could move to. */
export function suggestLocations(inUse: readonly string[], typed: string): string[] {
  const wanted = inUse.includes(typed) ? '' : foldName(typed);
  return inUse
    .filter((place) => place !== typed && foldName(place).includes(wanted))
    .slice(0, MOST_SUGGESTIONS);
}
