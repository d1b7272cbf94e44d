import type { Fields } from '@contract/records/table';
import { type Role, ROLES } from '@contract/vocabulary';

import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';

import { entriesOf, type Entry } from './entries';
import { type Group, groupsOf } from './groups';
import { type Muster, musterOf } from './muster';
import type { ArmyRules } from './rules';
import { stockOf, type StockUnit } from './stock';
import { type Problem, validateList } from './validate';

export type ArmyList = Omit<Fields<'army'>, 'unitIds'>;

/** All that a screen or a printout says of an army. */
export interface ArmySheet extends Omit<ArmyList, 'lines'>, Omit<Muster, 'lines'> {
  entries: Entry[];
  groups: Group[];
  points: number;
  roles: { role: Role; units: number }[];
  problems: Problem[];
}

/** All of an army but its lines, and nothing else of its record. */
export function detailsOf(army: ArmyList): Omit<ArmyList, 'lines'> {
  const { name, system, factionId, pointsLimit, extraPoints, freeAuxiliaries } = army;
  return { name, system, factionId, pointsLimit, extraPoints, freeAuxiliaries };
}

/** `units` is the collection that fields the army: the user's own, or a friend's. */
export function sheetOf(army: ArmyList, units: readonly StockUnit[], rules: ArmyRules): ArmySheet {
  const { lines, ...muster } = musterOf(army.lines, units);
  const entries = entriesOf(lines, stockOf(units), rules);
  const groups = groupsOf(entries, army);
  const byRole = groupBy(entries, (entry) => entry.role);
  const roles = ROLES.map((role) => ({ role, units: byRole.get(role)?.length ?? 0 }));
  const list = {
    ...detailsOf(army),
    entries,
    groups,
    points: sumBy(groups, (group) => group.points) + army.extraPoints,
  };
  return {
    ...list,
    ...muster,
    roles: roles.filter((count) => count.units > 0),
    problems: validateList(list, rules),
  };
}
