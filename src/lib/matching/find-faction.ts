import type { GameSystem } from '@contract/vocabulary';

import { FACTIONS } from '@/data/factions';
import type { Faction } from '@/data/types';
import { nameWords } from '@/lib/search/fold-name';

/** What players and the translated apps call a faction, beyond the catalogue's aliases. */
const OTHER_NAMES: Record<string, string[]> = {
  'adepta-sororitas': ['Sisters of Battle', 'Sisters', 'Sororitas'],
  'adeptus-custodes': ['Custodes'],
  'adeptus-mechanicus': ['AdMech', 'Mechanicus'],
  aeldari: ['Eldar'],
  'astra-militarum': ['Imperial Guard', 'Guard'],
  'chaos-daemons': ['Daemons', 'Démons du Chaos', 'Chaosdämonen'],
  'chaos-knights': ['Chevaliers du Chaos', 'Chaosritter'],
  'chaos-space-marines': ['CSM', 'Space Marines du Chaos'],
  drukhari: ['Dark Eldar'],
  'genestealer-cults': ['GSC', 'Cultes Genestealers'],
  'gloomspite-gitz': ['Gloomspite', 'Gitz'],
  'idoneth-deepkin': ['Idoneth', 'Deepkin'],
  'imperial-agents': ['Agents Impériaux', 'Agents de l’Imperium'],
  'imperial-knights': ['Chevaliers Impériaux', 'Imperiale Ritter'],
  'kharadron-overlords': ['Kharadron'],
  'leagues-of-votann': ['Votann', 'Ligues de Votann'],
  'lumineth-realm-lords': ['Lumineth'],
  'maggotkin-of-nurgle': ['Maggotkin'],
  'ossiarch-bonereapers': ['Ossiarch', 'Bonereapers', 'OBR'],
  'soulblight-gravelords': ['Soulblight', 'Gravelords'],
  'space-marines': ['Marines'],
  'stormcast-eternals': ['Stormcast', 'Éternels de l’Orage'],
  'tau-empire': ['Tau', 'Empire T’au', 'Sternenreich der T’au'],
  tyranids: ['Nids', 'Tyranides', 'Tyraniden'],
};

export function nameKey(name: string): string {
  return nameWords(name).join('');
}

// Later entries win, so a name beats an alias.
const BY_NAME = new Map([
  ...FACTIONS.flatMap((faction) =>
    [...faction.aliases, ...(OTHER_NAMES[faction.id] ?? [])].map((name) => [nameKey(name), faction] as const),
  ),
  ...FACTIONS.map((faction) => [nameKey(faction.name), faction] as const),
]);

export function findFaction(name: string | null, system: GameSystem | null = null): Faction | undefined {
  const faction = name ? BY_NAME.get(nameKey(name)) : undefined;
  return system === null || faction?.system === system ? faction : undefined;
}

/** A cell can hold more than the name: "Chaos - Death Guard", "Space Marines (Ultramarines)". */
export function findFactionIn(cell: string | null): Faction | undefined {
  return (
    findFaction(cell) ??
    cell
      ?.split(/ [-–—] |[:/,(]/)
      .flatMap((part) => findFaction(part) ?? [])
      .at(-1)
  );
}

/** Null for any other game, including the skirmish games that carry one of the two names. */
export function findSystem(name: string): GameSystem | null {
  if (/kill ?team|heresy|apocalypse|warcry|underworlds/i.test(name)) return null;
  if (/40[ ,.]?000|40k/i.test(name)) return 'primary';
  return /sigmar|\baos/i.test(name) ? 'secondary' : null;
}

/** The faction that a faction's or sub-faction's units are filed under. */
export function homeOf(faction: Faction): string {
  return faction.parentId ?? faction.id;
}
