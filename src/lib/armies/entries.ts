import type { Role } from '@contract/vocabulary';

import type { CatalogUnit } from '@/data/types';
import type { UnitCatalogue } from '@/lib/catalogue/catalogue';

import type { FilledLine } from './muster';
import { cataloguePoints, isReinforced } from './points';
import type { Stock } from './stock';

/** A line as screens and printouts show it. */
export interface Entry extends FilledLine {
  /** Undefined for one of the owner's own units. */
  unit: CatalogUnit | undefined;
  role: Role | null;
  /** The custom name of the unit that the line was made from. */
  nickname: string | null;
  /** 1 for the army's first line of this unit, 2 for the next. */
  copy: number;
  /** The line's own points, or else the catalogue's. Null when neither has any. */
  cost: number | null;
}

export function entriesOf(lines: readonly FilledLine[], stock: Stock, catalogue: UnitCatalogue): Entry[] {
  const copies = new Map<string | null, number>();
  return lines.map((line) => {
    const unit = catalogue.unit(line.catalogUnitId);
    const owned = stock.unit(line.ownedUnitId);
    const copy = (copies.get(line.catalogUnitId) ?? 0) + 1;
    copies.set(line.catalogUnitId, copy);
    return {
      ...line,
      unit,
      copy,
      role: unit?.role ?? owned?.role ?? null,
      nickname: owned?.customName ?? null,
      reinforced: unit ? isReinforced(unit, line) : line.reinforced,
      cost: line.points ?? (unit ? cataloguePoints(unit, line, copy) : null),
    };
  });
}
