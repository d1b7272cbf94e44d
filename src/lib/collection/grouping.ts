import { type Role, ROLES } from '@contract/vocabulary';

import { factionName } from '@/lib/catalogue/factions';
import { groupBy } from '@/lib/lists/group-by';
import { memoise } from '@/lib/lists/memoise';
import { sortBy } from '@/lib/lists/sort-by';
import { foldName } from '@/lib/search/fold-name';

import { type ShownUnit, unitName } from './shown-unit';

export interface FactionGroup<U> {
  factionId: string;
  units: U[];
}

export interface RoleGroup<U> {
  role: Role;
  units: U[];
}

// Comparing folded names is far quicker on a phone than a collator, which crosses into native code each time.
const sortKey = memoise(foldName, (name) => name);

/** Alphabetical, ignoring case and accents. Equal names keep their order. */
export function sortedBy<T>(items: Iterable<T>, nameOf: (item: T) => string): T[] {
  return sortBy(items, (item) => sortKey(nameOf(item)));
}

export function byName<U extends ShownUnit>(units: readonly U[]): U[] {
  return sortedBy(units, unitName);
}

export function byFaction<U extends ShownUnit>(units: readonly U[]): FactionGroup<U>[] {
  const factions = groupBy(units, ({ factionId }) => factionId);
  return sortedBy(factions, ([id]) => factionName(id)).map(([factionId, held]) => ({
    factionId,
    units: held,
  }));
}

/** Roles in display order. Units keep the order that they came in. */
export function byRole<U extends ShownUnit>(units: readonly U[]): RoleGroup<U>[] {
  return [...groupBy(units, ({ role }) => role)]
    .sort(([a], [b]) => ROLES.indexOf(a) - ROLES.indexOf(b))
    .map(([role, held]) => ({ role, units: held }));
}

/** Units of no sub-faction come first. */
export function bySubFactionAndRole<U extends ShownUnit>(
  units: readonly U[],
): (RoleGroup<U> & { subFactionId: string | null })[] {
  const subFactions = groupBy(byName(units), ({ subFactionId }) => subFactionId);
  return sortedBy(subFactions, ([id]) => (id ? factionName(id) : '')).flatMap(([subFactionId, held]) =>
    byRole(held).map((group) => ({ ...group, subFactionId })),
  );
}
