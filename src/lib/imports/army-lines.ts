import { type ArmyLine, MOST_POINTS } from '@contract/records/army.schema';

import { stockOf, type StockUnit, unitKey } from '@/lib/armies/stock';
import { isOwned } from '@/lib/collection/shown-unit';
import { memoise } from '@/lib/lists/memoise';

import type { RosterRow } from './plan-roster';

export function fitPoints(points: number | null): number | null {
  return points === null || points < 0 || points > MOST_POINTS ? null : points;
}

/** A line for each known row, tied to one of the user's copies while any is left, the most finished first. */
export function armyLinesOf(
  rows: readonly RosterRow[],
  units: readonly StockUnit[],
  newId: () => string,
): ArmyLine[] {
  const regimentId = memoise<number, string>(() => newId(), String);
  const copiesOf = memoise(
    (key: string) =>
      [...stockOf(units).rowsOf(key)]
        .filter((unit) => isOwned(unit) || !unit.catalogUnitId)
        .sort((a, b) => a.stages.finished - b.stages.finished)
        .flatMap(({ id, quantity }) => Array<string>(quantity).fill(id)),
    String,
  );

  return rows.flatMap(({ unit, source }): ArmyLine | [] => {
    if (!unit) return [];
    const { regiment, reinforced = false } = source;
    return {
      id: newId(),
      catalogUnitId: unit.catalogUnitId,
      ownedUnitId: copiesOf(unitKey(unit)).pop() ?? null,
      name: unit.name,
      models: unit.models,
      // A line with no price, such as most terrain, was free when the list was made.
      points: fitPoints(source.groupPoints ?? source.points ?? 0),
      regiment: regiment ? { id: regimentId(regiment.number), place: regiment.place } : null,
      reinforced,
    };
  });
}
