import { sumStages } from '@contract/records/unit-progress';
import { STAGES, type Status, STATUSES } from '@contract/vocabulary';

import { isOwned, type OwnedUnit } from '@/lib/collection/shown-unit';
import { type Tally, tallyOf } from '@/lib/collection/tally';
import type { FilterValues, UnitFilter } from '@/lib/collection/unit-filter';
import { groupBy } from '@/lib/lists/group-by';
import { sortBy } from '@/lib/lists/sort-by';
import { sumBy } from '@/lib/lists/sum-by';
import { totalsBy } from '@/lib/lists/totals-by';

import type { Scope } from './scope';

// Each part of a breakdown carries the filter that lists the units behind it.

export interface StatusShare {
  status: Status;
  count: number;
  filter: UnitFilter;
}

export function modelsByStage({ units, filter }: Scope): StatusShare[] {
  const stages = sumStages(units);
  return STAGES.map((stage) => ({ status: stage, count: stages[stage], filter: { ...filter, stage } }));
}

export function unitsByStatus({ units, filter }: Scope): StatusShare[] {
  const copies = totalsBy(units.map(({ status, quantity }) => [status, quantity]));
  return STATUSES.map((status) => ({
    status,
    count: copies.get(status) ?? 0,
    filter: { ...filter, status },
  }));
}

export type Grouping = 'system' | 'faction' | 'role' | 'effort';

const GROUP_OF: { [G in Grouping]: (unit: OwnedUnit) => FilterValues[G] } = {
  system: (unit) => unit.system,
  faction: (unit) => unit.factionId,
  role: (unit) => unit.role,
  effort: (unit) => unit.effort,
};

export interface Group<G extends Grouping> {
  key: FilterValues[G];
  tally: Tally;
  filter: UnitFilter;
}

/** What is owned, in groups, the one with most models first. */
export function ownedBy<G extends Grouping>({ units, filter }: Scope, grouping: G): Group<G>[] {
  const groups = Array.from(groupBy(units.filter(isOwned), GROUP_OF[grouping]), ([key, held]) => ({
    key,
    tally: tallyOf(held),
    filter: { ...filter, owned: true, [grouping]: key },
  }));
  return sortBy(groups, ({ tally }) => -tally.models);
}

/** A tally in which each model counts as many times as its unit's effort score. */
export function effortTally(units: readonly OwnedUnit[]): Pick<Tally, 'models' | 'stages'> {
  const stages = sumStages([]);
  for (const stage of STAGES) stages[stage] = sumBy(units, (unit) => unit.stages[stage] * unit.effort);
  return { stages, models: sumBy(STAGES, (stage) => stages[stage]) };
}
