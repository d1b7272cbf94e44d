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

export type ArmyList = Pick<Fields<'army'>, 'name' | 'system' | 'factionId' | 'pointsLimit' | 'lines'>;

/** All that a screen or a printout says of an army. */
export interface ArmySheet extends Omit<ArmyList, 'lines'>, Omit<Muster, 'lines'> {
  entries: Entry[];
  groups: Group[];
  points: number;
  roles: { role: Role; units: number }[];
  problems: Problem[];
}

/** `units` is the collection that fields the army: the user's own, or a friend's. */
export function sheetOf(army: ArmyList, units: readonly StockUnit[], rules: ArmyRules): ArmySheet {
  const { name, system, factionId, pointsLimit } = army;
  const { lines, ...muster } = musterOf(army.lines, units);
  const entries = entriesOf(lines, stockOf(units), rules);
  const groups = groupsOf(entries, system);
  const byRole = groupBy(entries, (entry) => entry.role);
  const roles = ROLES.map((role) => ({ role, units: byRole.get(role)?.length ?? 0 }));
  const list = {
    name,
    system,
    factionId,
    pointsLimit,
    entries,
    groups,
    points: sumBy(groups, (group) => group.points),
  };
  return {
    ...list,
    ...muster,
    roles: roles.filter((count) => count.units > 0),
    problems: validateList(list, rules),
  };
}
