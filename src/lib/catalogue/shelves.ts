import { type GameSystem, ROLES } from '@contract/vocabulary';

import { ROLE_LABELS } from '@/constants/labels';
import type { Faction } from '@/data/types';
import { groupBy } from '@/lib/lists/group-by';

import type { Catalogue } from './catalogue';
import type { CatalogueEntry } from './catalogue-search';
import { factionsOf } from './factions';

export interface Shelf<T> {
  title: string;
  items: T[];
}

/** A system's factions by alliance. */
export function allianceShelves(system: GameSystem): Shelf<Faction>[] {
  return [...groupBy(factionsOf(system), (faction) => faction.alliance)]
    .map(([title, items]) => ({ title, items }))
    .sort((a, b) => b.items.length - a.items.length);
}

/** What a faction offers: its sets, newest first, then its units by role, then its kits. */
export function factionShelves(
  factionId: string,
  catalogue: Catalogue,
  keep: (entry: CatalogueEntry) => boolean,
): Shelf<CatalogueEntry>[] {
  const units = catalogue.unitsOf(factionId);
  const boxes = new Set(units.flatMap(({ id }) => catalogue.sourcesOf(id).map(({ box }) => box)));
  const byName = catalogue.boxes.filter((box) => boxes.has(box));
  const shelves: Shelf<CatalogueEntry>[] = [
    {
      title: 'Box sets',
      items: byName.filter(({ kind }) => kind !== 'kit').sort((a, b) => (b.year ?? 0) - (a.year ?? 0)),
    },
    ...ROLES.map((role) => ({ title: ROLE_LABELS[role], items: units.filter((unit) => unit.role === role) })),
    { title: 'Kits', items: byName.filter(({ kind }) => kind === 'kit') },
  ];
  return shelves
    .map(({ title, items }) => ({ title, items: items.filter(keep) }))
    .filter(({ items }) => items.length > 0);
}
