import { type Role, ROLES } from '@contract/vocabulary';

import { factionName } from '@/lib/catalogue/factions';
import { groupBy } from '@/lib/lists/group-by';
import { sortByName } from '@/lib/lists/sort-by-name';

import { type ShownUnit, unitName } from './shown-unit';

export interface FactionGroup<U> {
  factionId: string;
  units: U[];
}

export interface RoleGroup<U> {
  role: Role;
  units: U[];
}

export function byName<U extends ShownUnit>(units: readonly U[]): U[] {
  return sortByName(units, unitName);
}

export function byFaction<U extends ShownUnit>(units: readonly U[]): FactionGroup<U>[] {
  const factions = groupBy(units, ({ factionId }) => factionId);
  return sortByName(factions, ([id]) => factionName(id)).map(([factionId, held]) => ({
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
  return sortByName(subFactions, ([id]) => (id ? factionName(id) : '')).flatMap(([subFactionId, held]) =>
    byRole(held).map((group) => ({ ...group, subFactionId })),
  );
}
