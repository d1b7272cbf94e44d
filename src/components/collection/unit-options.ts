import { type GameSystem, type Role, SYSTEMS } from '@contract/vocabulary';

import type { Option } from '@/components/ui/option';
import { ROLE_LABELS, SYSTEM_LABELS } from '@/constants/labels';
import { factionsOf, rolesOf, subFactionsOf } from '@/lib/catalogue/factions';
import { roleGlyph } from '@/theme/glyphs';

export function factionOptionsOf(system: GameSystem): Option<string>[] {
  return factionsOf(system).map(({ id, name }) => ({ value: id, label: name, facts: SYSTEM_LABELS[system] }));
}

/** Every faction, one system's first. */
export function factionOptions(first: GameSystem): Option<string>[] {
  return [...new Set([first, ...SYSTEMS])].flatMap(factionOptionsOf);
}

export function subFactionOptions(factionId: string): Option<string>[] {
  return subFactionsOf(factionId).map(({ id, name }) => ({ value: id, label: name }));
}

export function roleOptions(system: GameSystem): Option<Role>[] {
  return rolesOf(system).map((role) => ({ value: role, label: ROLE_LABELS[role], icon: roleGlyph(role) }));
}
