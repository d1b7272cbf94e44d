import type { Fields } from '@contract/records/table';

import type { CatalogUnit } from '@/data/types';
import { alternativeBuilds } from '@/lib/catalogue/box-contents';
import type { Catalogue } from '@/lib/catalogue/catalogue';

import type { Gap } from './gap';
import type { StockUnit } from './stock';

type Kit = StockUnit & Pick<Fields<'ownedUnit'>, 'boxId'>;

/** Sprues that the user owns, and a missing unit that they also build. */
export interface Conversion {
  kit: Kit;
  into: CatalogUnit;
  /** The kit's unbuilt models that the gap's armies do not use. */
  models: number;
}

export function conversionsFor(gap: Gap, units: readonly Kit[], catalogue: Catalogue): Conversion[] {
  const missing = new Set(gap.toBuy.map(({ catalogUnitId }) => catalogUnitId));
  if (missing.size === 0) return [];
  return units.flatMap((kit) => {
    const models = kit.stages.unbuilt - (gap.used.get(kit.id)?.unbuilt ?? 0);
    if (models <= 0) return [];
    return alternativeBuilds(kit, catalogue)
      .filter(({ id }) => missing.has(id))
      .map((into) => ({ kit, into, models }));
  });
}
