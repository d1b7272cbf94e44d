import type { ArmyLine } from '@contract/records/army.schema';
import type { Saved } from '@contract/records/table';

import { groupBy } from '@/lib/lists/group-by';

/** What the army rules read of a unit. None of it is private, so a friend's units fit too. */
export type StockUnit = Pick<
  Saved<'ownedUnit'>,
  'id' | 'catalogUnitId' | 'name' | 'role' | 'quantity' | 'models' | 'status' | 'stages'
> & { customName?: string | null };

type Datasheet = Pick<StockUnit, 'catalogUnitId' | 'name'>;

export interface Stock {
  unit(id: string | null): StockUnit | undefined;
  /** Every row with this `unitKey`, wishlist rows included. */
  rowsOf(key: string): readonly StockUnit[];
}

/** Units and lines with the same key stand in for each other. The owner's own units go by name. */
export function unitKey({ catalogUnitId, name }: Datasheet): string {
  return catalogUnitId ?? name.toLowerCase();
}

const indexed = new WeakMap<readonly StockUnit[], Stock>();

/** Indexes a collection once, however many armies draw on it. */
export function stockOf(units: readonly StockUnit[]): Stock {
  const known = indexed.get(units);
  if (known) return known;
  const byId = new Map<string | null, StockUnit>(units.map((unit) => [unit.id, unit]));
  const byKey = groupBy(units, unitKey);
  const stock: Stock = { unit: (id) => byId.get(id), rowsOf: (key) => byKey.get(key) ?? [] };
  indexed.set(units, stock);
  return stock;
}

/** A line made from one of the owner's own units follows it when it is renamed or linked to the catalogue. */
export function datasheetOf(line: ArmyLine, stock: Stock): Datasheet {
  const { catalogUnitId, name } = (line.catalogUnitId === null && stock.unit(line.ownedUnitId)) || line;
  return { catalogUnitId, name };
}
