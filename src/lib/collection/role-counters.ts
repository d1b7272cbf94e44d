import type { Fields } from '@contract/records/table';
import { type GameSystem, type Role, ROLES } from '@contract/vocabulary';

import { factionById } from '@/lib/catalogue/factions';
import { formatCount } from '@/lib/text/counted';

import { isOwned, type ShownUnit } from './shown-unit';

export interface RoleCounter {
  role: Role;
  owned: number;
  /** Zero is no target. */
  target: number;
}

const DEFAULT_TARGETS: Record<GameSystem, Partial<Record<Role, number>>> = {
  primary: { character: 2, battleline: 3 },
  secondary: { hero: 2, infantry: 3 },
};

/** The same on every device, so that two edits of one target merge. */
export function roleTargetId(factionId: string, role: Role): string {
  return `${factionId}.${role}`;
}

/** A counter for each role that a faction has, or that one of its `units` has. Without `targets`, none has a target. */
export function roleCounters(
  factionId: string,
  units: readonly ShownUnit[],
  targets?: readonly Fields<'roleTarget'>[],
): RoleCounter[] {
  const faction = factionById(factionId);
  const owned = new Map<Role, number>(faction?.roles.map((role) => [role, 0]));
  for (const unit of units)
    owned.set(unit.role, (owned.get(unit.role) ?? 0) + (isOwned(unit) ? unit.quantity : 0));
  const chosen = targets?.filter((target) => target.factionId === factionId);

  return ROLES.filter((role) => owned.has(role)).map((role) => {
    const usual = faction?.roles.includes(role) ? DEFAULT_TARGETS[faction.system][role] : 0;
    const target = chosen && (chosen.find((other) => other.role === role)?.target ?? usual);
    return { role, owned: owned.get(role) ?? 0, target: target ?? 0 };
  });
}

/** "1/3", or just "1" with no target. */
export function counterFigure({ owned, target }: RoleCounter): string {
  return target > 0 ? `${formatCount(owned)}/${target}` : formatCount(owned);
}
