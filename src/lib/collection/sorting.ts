import { STATUSES } from '@contract/vocabulary';

import { factionName } from '@/lib/catalogue/factions';
import { sortBy } from '@/lib/lists/sort-by';
import { sortByName } from '@/lib/lists/sort-by-name';

import { byName } from './grouping';
import type { OwnedUnit } from './shown-unit';

export const SORT_KEYS = ['name', 'faction', 'models', 'location', 'status', 'newest'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Sort {
  key: SortKey;
  reversed?: boolean;
}

export const SORT_LABELS: Record<SortKey, string> = {
  name: 'Name',
  faction: 'Faction',
  models: 'Models',
  location: 'Location',
  status: 'Status',
  newest: 'Newest',
};

const SORTERS: Record<SortKey, (units: OwnedUnit[]) => OwnedUnit[]> = {
  name: (units) => units,
  faction: (units) => sortByName(units, ({ factionId }) => factionName(factionId)),
  models: (units) => sortBy(units, ({ models }) => -models),
  location: (units) =>
    sortBy(
      sortByName(units, ({ location }) => location ?? ''),
      ({ location }) => Number(!location),
    ),
  status: (units) => sortBy(units, ({ status }) => STATUSES.indexOf(status)),
  newest: (units) => sortBy(units, ({ createdAt }) => -Date.parse(createdAt)),
};

/** Ties go by name. */
export function sortUnits(units: readonly OwnedUnit[], { key, reversed }: Sort): OwnedUnit[] {
  const sorted = SORTERS[key](byName(units));
  return reversed ? sorted.reverse() : sorted;
}
