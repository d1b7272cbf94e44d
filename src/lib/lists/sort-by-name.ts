import { foldName } from '@/lib/search/fold-name';

import { memoise } from './memoise';
import { sortBy } from './sort-by';

// Comparing folded names is far quicker on a phone than a collator, which crosses into native code each time.
const sortKey = memoise(foldName, (name) => name);

/** Alphabetical, ignoring case and accents. Equal names keep their order. */
export function sortByName<T>(items: Iterable<T>, nameOf: (item: T) => string): T[] {
  return sortBy(items, (item) => sortKey(nameOf(item)));
}
