import type { CatalogBox } from '@/data/types';
import type { Catalogue } from '@/lib/catalogue/catalogue';

import { useBrowsedSystem } from './use-preference';
import { useRecord } from './use-records';

/** The catalogue's box for a code, or else the one that the user has taught it. */
export function useBoxByBarcode(code: string | null, catalogue: Catalogue): CatalogBox | undefined {
  const [system] = useBrowsedSystem();
  const taught = useRecord('taughtBarcode', code);
  if (code === null) return undefined;
  return catalogue.boxByBarcode(code, system) ?? (taught && catalogue.box(taught.boxId));
}
