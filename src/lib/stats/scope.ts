import type { Fields } from '@contract/records/table';
import type { GameSystem } from '@contract/vocabulary';

import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { filterUnits, type UnitFilter } from '@/lib/collection/unit-filter';

/** The units that Stats counts, and the filter with which Collection lists the same ones. */
export interface Scope {
  filter: UnitFilter;
  units: OwnedUnit[];
}

export function scopeOf(units: readonly OwnedUnit[], includeLegacy: boolean, system?: GameSystem): Scope {
  const filter = { system, withoutLegacy: !includeLegacy };
  return { filter, units: filterUnits(units, filter) };
}

function idsOf(units: readonly OwnedUnit[]): Set<string> {
  return new Set(units.map(({ id }) => id));
}

export function repairsIn<R extends { unitId: string }>({ units }: Scope, repairs: readonly R[]): R[] {
  const counted = idsOf(units);
  return repairs.filter(({ unitId }) => counted.has(unitId));
}

/** A session counts with any unit that it was spent on. One spent on none belongs to no single system. */
export function sessionsIn<S extends Pick<Fields<'session'>, 'unitId' | 'projectId'>>(
  scope: Scope,
  sessions: readonly S[],
  all: { units: readonly OwnedUnit[]; projects: readonly { id: string; unitIds: string[] }[] },
): S[] {
  const counted = idsOf(scope.units);
  const held = idsOf(all.units);
  const batches = new Map<string | null, string[]>(all.projects.map(({ id, unitIds }) => [id, unitIds]));
  return sessions.filter(({ unitId, projectId }) => {
    const spentOn = unitId ? [unitId] : (batches.get(projectId) ?? []);
    return spentOn.some((id) => held.has(id)) ? spentOn.some((id) => counted.has(id)) : !scope.filter.system;
  });
}
