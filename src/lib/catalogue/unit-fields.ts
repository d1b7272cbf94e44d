import type { Fields } from '@contract/records/table';

import type { CatalogUnit, UnitSize } from '@/data/types';

export type DatasheetFields = Pick<
  Fields<'ownedUnit'>,
  'catalogUnitId' | 'name' | 'system' | 'factionId' | 'subFactionId' | 'role' | 'legacy'
>;

/** What an owned unit copies from the catalogue when it is added, linked or switched to another build. */
export function datasheetFields(unit: CatalogUnit): DatasheetFields {
  const { id, name, system, factionId, subFactionId, role, legacy } = unit;
  return { catalogUnitId: id, name, system, factionId, subFactionId, role, legacy };
}

/** Models past the unit's largest size make another copy once they reach its smallest size. */
export function copiesOf({ minModels, maxModels }: CatalogUnit, models: number): number {
  return Math.max(1, Math.floor(models / maxModels) + (models % maxModels >= minModels ? 1 : 0));
}

export type SizedUnitFields = DatasheetFields & Pick<Fields<'ownedUnit'>, 'quantity' | 'models'>;

/** The fields of a new owned unit with this many models. */
export function ownedUnitFields(unit: CatalogUnit, models: number = unit.minModels): SizedUnitFields {
  return { ...datasheetFields(unit), quantity: copiesOf(unit, models), models };
}

/** The listed size that a unit pays for: the smallest that holds its models, or else the largest. */
export function sizeFor(sizes: readonly UnitSize[], models: number): UnitSize {
  return sizes.find((size) => size.models >= models) ?? sizes[sizes.length - 1];
}
