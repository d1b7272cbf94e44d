import type { GameSystem } from '@contract/vocabulary';

import { definePart } from '@/data/part';
import type { CatalogBox, CatalogUnit } from '@/data/types';
import { createSearch, type FindOptions, type Search, type SearchTexts } from '@/lib/search/create-search';

import { contentsOf } from './box-contents';
import { type Catalogue, cataloguePart } from './catalogue';
import { factionById } from './factions';

export type CatalogueEntry = CatalogUnit | CatalogBox;

export interface SearchableCatalogue extends Catalogue {
  search: Search<CatalogueEntry>;
}

export function isBox(entry: CatalogueEntry): entry is CatalogBox {
  return 'lines' in entry;
}

/** A box is never legacy: what it holds is in the user's hands, whatever the rules say of it. */
export function isLegacy(entry: CatalogueEntry): boolean {
  return !isBox(entry) && entry.legacy;
}

function factionNames({ factionId, subFactionId }: CatalogUnit): (string | undefined)[] {
  return [factionById(factionId)?.name, factionById(subFactionId)?.name];
}

function textsOf(entry: CatalogueEntry, catalogue: Catalogue): SearchTexts {
  if (!isBox(entry)) return { name: entry.name, also: [...factionNames(entry), ...entry.aliases] };
  const factions = contentsOf(entry, catalogue).flatMap(({ unit }) => factionNames(unit));
  return {
    name: entry.name,
    also: entry.kind === 'kit' ? factions : [...factions, entry.kind, entry.year?.toString()],
  };
}

/** The catalogue with one search over its units and boxes. Its index fills in the background. */
export const searchableCataloguePart = definePart(async (): Promise<SearchableCatalogue> => {
  const catalogue = await cataloguePart.load();
  const search = createSearch([...catalogue.units, ...catalogue.boxes], (entry) => textsOf(entry, catalogue));
  void search.prepare();
  return { ...catalogue, search };
});

/** A unit comes before its kit, a current unit before a legacy one, and a newer edition before an older. */
function penaltyOf(entry: CatalogueEntry): number {
  if (!isBox(entry)) return entry.legacy ? 2 : 0;
  return (entry.kind === 'kit' ? 1.5 : 0.5) - (entry.year ?? 0) / 10_000;
}

/** Both systems, best match first. Among similar matches `system` leads. */
export function searchCatalogue(
  { search }: SearchableCatalogue,
  query: string,
  system: GameSystem,
  { keep, penalty }: FindOptions<CatalogueEntry> = {},
): CatalogueEntry[] {
  return search.find(query, {
    keep,
    penalty: (entry) => (entry.system === system ? 0 : 4) + penaltyOf(entry) + (penalty?.(entry) ?? 0),
  });
}

/** One system's units, those of `factionId` first. A blank query gives them all. */
export function searchUnits(
  catalogue: SearchableCatalogue,
  query: string,
  {
    system,
    factionId,
    keep = () => true,
  }: { system: GameSystem; factionId?: string | null; keep?: (unit: CatalogUnit) => boolean },
): CatalogUnit[] {
  const fits = (entry: CatalogueEntry): entry is CatalogUnit =>
    !isBox(entry) && entry.system === system && keep(entry);
  const isOwn = (unit: CatalogUnit): boolean =>
    unit.factionId === factionId || (Boolean(factionId) && unit.subFactionId === factionId);
  const units = searchCatalogue(catalogue, query, system, { keep: fits }).filter(fits);
  return [...units.filter(isOwn), ...units.filter((unit) => !isOwn(unit))];
}
