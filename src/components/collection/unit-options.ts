import { type GameSystem, type Role, SYSTEMS } from '@contract/vocabulary';

import type { Option } from '@/components/ui/option';
import { ROLE_LABELS, SYSTEM_LABELS } from '@/constants/labels';
import { factionsOf, rolesOf } from '@/lib/catalogue/factions';
import { roleGlyph } from '@/theme/glyphs';

/** Every faction, one system's first. */
export function factionOptions(first: GameSystem): Option<string>[] {
  return [...new Set([first, ...SYSTEMS])]
    .flatMap(factionsOf)
    .map(({ id, name, system }) => ({ value: id, label: name, facts: SYSTEM_LABELS[system] }));
}

export function roleOptions(system: GameSystem): Option<Role>[] {
  return rolesOf(system).map((role) => ({ value: role, label: ROLE_LABELS[role], icon: roleGlyph(role) }));
}
