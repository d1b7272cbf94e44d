import { type GameSystem, type Role, ROLES } from '@contract/vocabulary';

import { FACTIONS } from '@/data/factions';
import type { Faction } from '@/data/types';

const BY_ID = new Map(FACTIONS.map((faction) => [faction.id, faction]));

/** A faction or sub-faction. */
export function factionById(id: string | null): Faction | undefined {
  return id === null ? undefined : BY_ID.get(id);
}

/** A record from a newer app may name a faction that this catalogue lacks. */
export function factionName(id: string): string {
  return BY_ID.get(id)?.name ?? 'Unknown faction';
}

/** A system's factions by name, without sub-factions. */
export function factionsOf(system: GameSystem): Faction[] {
  return FACTIONS.filter((faction) => faction.system === system && faction.parentId === null);
}

export function subFactionsOf(factionId: string): Faction[] {
  return FACTIONS.filter(({ parentId }) => parentId === factionId);
}

/** The roles that a system's units have, in display order. */
export function rolesOf(system: GameSystem): Role[] {
  const used = new Set(factionsOf(system).flatMap(({ roles }) => roles));
  return ROLES.filter((role) => used.has(role));
}

/** The faction itself, or a sub-faction's parent. Null for an unknown id. */
export function mainFactionId(id: string | null): string | null {
  const faction = factionById(id);
  return faction ? (faction.parentId ?? id) : null;
}
