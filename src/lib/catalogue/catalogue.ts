import type { GameSystem } from '@contract/vocabulary';

import { readBoxes } from '@/data/boxes';
import { definePart } from '@/data/part';
import { readRegimentOptions } from '@/data/regiment-options';
import type { BoxLine, CatalogBox, CatalogUnit, RegimentOption } from '@/data/types';
import { readUnits } from '@/data/units';
import { groupBy } from '@/lib/lists/group-by';

export interface UnitCatalogue {
  /** By name. */
  units: readonly CatalogUnit[];
  unit(id: string | null): CatalogUnit | undefined;
  /** A faction's units by name, its sub-factions' included. */
  unitsOf(factionId: string): readonly CatalogUnit[];
}

/** A line of a box that builds some unit. */
export interface UnitSource {
  box: CatalogBox;
  line: BoxLine;
}

export interface Catalogue extends UnitCatalogue {
  /** By name. */
  boxes: readonly CatalogBox[];
  box(id: string | null): CatalogBox | undefined;
  /** Every line that builds this unit, as its main build or an alternative. */
  sourcesOf(unitId: string): readonly UnitSource[];
  /** Of a kit that is in both systems, the one in `preferred`. */
  boxByBarcode(code: string, preferred: GameSystem): CatalogBox | undefined;
}

function lookupOf<T extends { id: string }>(items: readonly T[]): (id: string | null) => T | undefined {
  const byId = new Map<string | null, T>(items.map((item) => [item.id, item]));
  return (id) => byId.get(id);
}

/** The units that a line can be built as, its main build first. */
export function buildsOf(line: BoxLine): string[] {
  return [line.unitId, ...line.altUnitIds];
}

export function indexUnits(units: readonly CatalogUnit[]): UnitCatalogue {
  const byFaction = groupBy(units, (unit) => unit.factionId);
  return { units, unit: lookupOf(units), unitsOf: (factionId) => byFaction.get(factionId) ?? [] };
}

export function indexBoxes(units: UnitCatalogue, boxes: readonly CatalogBox[]): Catalogue {
  const sources = groupBy(
    boxes.flatMap((box) =>
      box.lines.flatMap((line) => buildsOf(line).map((unitId) => ({ unitId, box, line }))),
    ),
    ({ unitId }) => unitId,
  );
  return {
    ...units,
    boxes,
    box: lookupOf(boxes),
    sourcesOf: (unitId) => sources.get(unitId) ?? [],
    boxByBarcode(code, preferred) {
      const matches = boxes.filter(({ barcodes }) => barcodes.includes(code));
      return matches.find(({ system }) => system === preferred) ?? matches[0];
    },
  };
}

export const unitsPart = definePart(async () => indexUnits(await readUnits()));

/** Units and boxes. */
export const cataloguePart = definePart(async () =>
  indexBoxes(...(await Promise.all([unitsPart.load(), readBoxes()]))),
);

/** By the leader's id. A hero that has none takes no followers. */
export const regimentOptionsPart = definePart(async (): Promise<ReadonlyMap<string, RegimentOption[]>> =>
  groupBy(await readRegimentOptions(), (option) => option.leaderId),
);
