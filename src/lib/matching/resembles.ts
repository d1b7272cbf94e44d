import type { CatalogUnit } from '@/data/types';
import { sizeFor } from '@/lib/catalogue/unit-fields';

/** What a list says of a unit besides its name, which may be in another language. */
export interface Listing {
  factionId: string;
  models: number | null;
  points: number;
}

/** A listed cost includes enhancements, and points change between catalogue updates. */
const POINTS_LEEWAY = 0.3;

/** Several units resemble any listing, so this narrows the user's choice and never makes it. */
export function resembles(unit: CatalogUnit, { factionId, models, points }: Listing): boolean {
  if (unit.factionId !== factionId) return false;
  if (models && (models < unit.minModels || models > unit.maxModels)) return false;
  const sizes = models ? [sizeFor(unit.sizes, models)] : unit.sizes;
  return sizes.some((size) => Math.abs(size.points - points) <= points * POINTS_LEEWAY);
}
