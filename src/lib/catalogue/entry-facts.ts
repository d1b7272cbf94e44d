import type { Currency } from '@contract/vocabulary';

import { ROLE_LABELS } from '@/constants/labels';
import type { CatalogBox, CatalogUnit } from '@/data/types';
import { sizeFacts } from '@/lib/collection/shown-unit';
import { sumBy } from '@/lib/lists/sum-by';
import { formatMinor } from '@/lib/money/format-money';
import { counted, joinFacts } from '@/lib/text/counted';

import { type BoxItem, contentsOf } from './box-contents';
import { boxPrice, type Price } from './box-price';
import type { UnitCatalogue } from './catalogue';
import { type CatalogueEntry, isBox } from './catalogue-search';
import { factionName } from './factions';
import { boxTitle } from './labels';
import { copiesOf } from './unit-fields';

/** "5 units · 18 models". */
export function describeContents(items: readonly BoxItem[]): string {
  return sizeFacts({
    quantity: sumBy(items, ({ unit, models }) => copiesOf(unit, models)),
    models: sumBy(items, ({ models }) => models),
  });
}

export function describePrice({ minor, estimate }: Price, currency: Currency): string {
  return `${estimate ? 'about ' : ''}${formatMinor(minor, currency)}`;
}

/** How a price paid compares with the list price. */
export function describeSaving(list: Price, paidMinor: number | null, currency: Currency): string {
  const listed = describePrice(list, currency);
  const saved = list.minor - (paidMinor ?? list.minor);
  if (saved === 0) return `The list price is ${listed}.`;
  if (saved < 0) return `${formatMinor(-saved, currency)} over the list price of ${listed}.`;
  return `You save ${formatMinor(saved, currency)} (${Math.round((100 * saved) / list.minor)}%) on ${listed}.`;
}

export function datasheetFacts(unit: CatalogUnit): string {
  const { minModels, maxModels } = unit;
  return joinFacts(
    factionName(unit.subFactionId ?? unit.factionId),
    ROLE_LABELS[unit.role],
    minModels === maxModels ? counted(minModels, 'model') : `${minModels}–${maxModels} models`,
    unit.legacy && 'Legacy',
  );
}

export function boxFacts(box: CatalogBox, catalogue: UnitCatalogue, currency: Currency): string {
  const contents = contentsOf(box, catalogue);
  const price = boxPrice(box, currency);
  return joinFacts(
    box.kind === 'kit' ? factionName(contents[0].unit.factionId) : box.halves.length > 0 && 'Two halves',
    contents.length > 1 ? describeContents(contents) : counted(contents[0].models, 'model'),
    price && describePrice(price, currency),
    box.unconfirmed && 'Contents unconfirmed',
  );
}

/** A kit often has its unit's name, so its title says which of the two it is. */
export function entryTitle(entry: CatalogueEntry): string {
  if (!isBox(entry)) return entry.name;
  return entry.kind === 'kit' ? `${entry.name} (kit)` : boxTitle(entry);
}
