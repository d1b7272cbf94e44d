import type { ArmyLine } from '@contract/records/army.schema';

import type { CatalogUnit } from '@/data/types';
import { sizeFor } from '@/lib/catalogue/unit-fields';

const AUXILIARY_STEP = 20;

type Size = Pick<ArmyLine, 'models' | 'reinforced'>;

export function isReinforced(unit: CatalogUnit, { models, reinforced }: Size): boolean {
  return unit.system === 'secondary' && (reinforced || models >= 2 * unit.minModels);
}

/** What copy number `copy` of a unit in one army costs. A unit between two sizes pays for the larger. */
export function cataloguePoints(unit: CatalogUnit, size: Size, copy: number): number {
  if (unit.system === 'secondary') return unit.points * (isReinforced(unit, size) ? 2 : 1);
  return sizeFor(unit.repeat && copy >= unit.repeat.from ? unit.repeat.sizes : unit.sizes, size.models)
    .points;
}

/** The second auxiliary unit costs 20 more, the third 40 more, and so on. */
export function auxiliarySurcharge(auxiliaries: number): number {
  return auxiliaries > 1 ? (AUXILIARY_STEP * auxiliaries * (auxiliaries - 1)) / 2 : 0;
}
