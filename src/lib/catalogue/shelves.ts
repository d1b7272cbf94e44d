import { type GameSystem, ROLES, SYSTEMS } from '@contract/vocabulary';

import { ROLE_LABELS } from '@/constants/labels';
import type { Faction } from '@/data/types';
import { groupBy } from '@/lib/lists/group-by';
import { nameWords } from '@/lib/search/fold-name';

import type { Catalogue } from './catalogue';
import {
  type CatalogueEntry,
  isBox,
  isLegacy,
  type SearchableCatalogue,
  searchCatalogue,
} from './catalogue-search';
import { factionsOf } from './factions';

/** One card of the Add screen. */
export interface Shelf<T> {
  key: string;
  title: string;
  items: T[];
}

const FACTION_WORDS = SYSTEMS.flatMap(factionsOf).map((faction) => ({
  faction,
  words: nameWords(faction.name),
}));

function isStocked({ items }: Shelf<unknown>): boolean {
  return items.length > 0;
}

/** A system's factions: those that the user collects, then the rest by alliance. */
export function allianceShelves(system: GameSystem, collected: ReadonlySet<string>): Shelf<Faction>[] {
  const factions = factionsOf(system);
  const alliances = [...groupBy(factions, (faction) => faction.alliance)].sort(
    ([, a], [, b]) => b.length - a.length,
  );
  return [
    { key: 'collected', title: 'Your factions', items: factions.filter(({ id }) => collected.has(id)) },
    ...alliances.map(([title, members]) => ({
      key: title.toLowerCase(),
      title,
      items: members.filter(({ id }) => !collected.has(id)),
    })),
  ].filter(isStocked);
}

/** The one faction whose name starts with these whole words, as "tau" and "space marine" do. */
export function factionNamed(query: string): Faction | undefined {
  const typed = nameWords(query);
  const named = FACTION_WORDS.filter(({ words }) => typed.every((word, index) => word === words[index]));
  return named.length === 1 ? named[0].faction : undefined;
}

/** A faction's units, and every box that builds one of them. */
function rangeOf(factionId: string, catalogue: Catalogue): Set<CatalogueEntry> {
  const units = catalogue.unitsOf(factionId);
  return new Set([...units, ...units.flatMap(({ id }) => catalogue.sourcesOf(id).map(({ box }) => box))]);
}

/** Sets, newest first, then units by role, then kits. */
export function kindShelves(entries: CatalogueEntry[]): Shelf<CatalogueEntry>[] {
  const boxes = entries.filter(isBox);
  const sets = boxes.filter(({ kind }) => kind !== 'kit').sort((a, b) => (b.year ?? 0) - (a.year ?? 0));
  return [
    { key: 'sets', title: 'Box sets', items: sets },
    ...ROLES.map((role) => ({
      key: role,
      title: ROLE_LABELS[role],
      items: entries.filter((entry) => !isBox(entry) && entry.role === role),
    })),
    { key: 'kits', title: 'Kits', items: boxes.filter(({ kind }) => kind === 'kit') },
  ].filter(isStocked);
}

export interface EntryFilter {
  query: string;
  system: GameSystem;
  factionId: string | null;
  showLegacy: boolean;
  /** The user's factions, which lead among similar matches. */
  collected: ReadonlySet<string>;
  /** Only a box can be remembered for an unknown barcode. */
  boxesFirst: boolean;
}

/** Enough to put a Death Guard player's Chaos Rhino before the Rhinos of other factions. */
const UNCOLLECTED_PENALTY = 3.5;
const NOT_A_BOX_PENALTY = 50;

function factionOf(entry: CatalogueEntry, catalogue: Catalogue): string {
  return (isBox(entry) ? catalogue.unit(entry.lines[0].unitId) : entry)?.factionId ?? '';
}

/** The matches of a query, best first, or with none the faction's whole range. */
export function findEntries(
  catalogue: SearchableCatalogue,
  { query, system, factionId, showLegacy, collected, boxesFirst }: EntryFilter,
): { entries: CatalogueEntry[]; hiddenLegacy: number } {
  const range = factionId ? rangeOf(factionId, catalogue) : undefined;
  const found = searchCatalogue(catalogue, query, system, {
    keep: range && ((entry) => range.has(entry)),
    penalty: (entry) =>
      (collected.has(factionOf(entry, catalogue)) ? 0 : UNCOLLECTED_PENALTY) +
      (boxesFirst && !isBox(entry) ? NOT_A_BOX_PENALTY : 0),
  });
  const entries = showLegacy ? found : found.filter((entry) => !isLegacy(entry));
  return { entries, hiddenLegacy: found.length - entries.length };
}
