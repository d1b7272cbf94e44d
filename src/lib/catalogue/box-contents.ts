import type { Fields } from '@contract/records/table';

import type { BoxLine, CatalogBox, CatalogUnit } from '@/data/types';
import { splitMinor } from '@/lib/money/split-minor';

import { buildsOf, type Catalogue, type UnitCatalogue } from './catalogue';
import { copiesOf, sizeFor } from './unit-fields';

/** Some models of one unit, as a box holds them. */
export interface BoxItem {
  unit: CatalogUnit;
  models: number;
}

/** A box's lines with their units: all of them, or those of one half. */
export function contentsOf(
  box: CatalogBox,
  catalogue: UnitCatalogue,
  half: string | null = null,
): (BoxItem & BoxLine)[] {
  return box.lines.flatMap((line) => {
    const unit = catalogue.unit(line.unitId);
    return unit && (half === null || line.half === half) ? { ...line, unit } : [];
  });
}

/** A box can hold more or fewer models than any listed size, so each model counts for its part of one. */
function pointsOf({ unit, models }: BoxItem): number {
  const size = sizeFor(unit.sizes, models / copiesOf(unit, models));
  return (size.points * models) / size.models;
}

/** Each item's share of a price, to the cent: by points, or by models if any item has no points. */
export function sharesOf(totalMinor: number, items: readonly BoxItem[]): number[] {
  const points = items.map(pointsOf);
  return splitMinor(totalMinor, points.includes(0) ? items.map(({ models }) => models) : points);
}

/** What else an owned unit's sprues build: by the box that it came from, or else by any kit that gives it. */
export function alternativeBuilds(
  { catalogUnitId, boxId }: Pick<Fields<'ownedUnit'>, 'catalogUnitId' | 'boxId'>,
  catalogue: Catalogue,
): CatalogUnit[] {
  if (catalogUnitId === null) return [];
  const sources = catalogue.sourcesOf(catalogUnitId);
  const own = sources.filter(({ box }) => box.id === boxId);
  const lines = own.length > 0 ? own : sources.filter(({ box }) => box.kind === 'kit');
  const ids = new Set(lines.flatMap(({ line }) => buildsOf(line)));
  ids.delete(catalogUnitId);
  return [...ids].flatMap((id) => catalogue.unit(id) ?? []);
}
