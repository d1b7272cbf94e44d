import { type ArmyFields, type ArmyLine, MOST_POINTS } from '@contract/records/army.schema';

import { isScenery } from '@/lib/armies/groups';
import { auxiliarySurcharge } from '@/lib/armies/points';
import { stockOf, type StockUnit, unitKey } from '@/lib/armies/stock';
import { isOwned } from '@/lib/collection/shown-unit';
import { memoise } from '@/lib/lists/memoise';
import { sumBy } from '@/lib/lists/sum-by';

import type { RosterPlan, RosterRow } from './plan-roster';

export function fitPoints(points: number | null): number | null {
  return points === null || points < 0 || points > MOST_POINTS ? null : points;
}

/** A line with no price, such as most terrain, was free when the list was made. */
export function pointsOf({ source }: RosterRow): number {
  return fitPoints(source.groupPoints ?? source.points) ?? 0;
}

/** What brings the army's lines to the total that its file states. */
export function extrasOf({ roster, rows }: RosterPlan): Pick<ArmyFields, 'extraPoints' | 'freeAuxiliaries'> {
  const auxiliaries = rows.filter(({ unit, source }) => unit && !source.regiment && !isScenery(unit));
  const surcharge = roster.system === 'secondary' ? auxiliarySurcharge(auxiliaries.length) : 0;
  const room = (roster.points ?? Infinity) - sumBy(rows, pointsOf);
  // Some formats have no regiments, and their units are auxiliaries only for want of one.
  const isCharged = rows.some(({ source }) => source.regiment) ? surcharge <= room : surcharge === room;
  const listed = sumBy(rows, (row) => (row.unit ? pointsOf(row) : 0)) + (isCharged ? surcharge : 0);
  return {
    extraPoints: fitPoints((roster.points ?? 0) - listed) ?? 0,
    freeAuxiliaries: surcharge > 0 && !isCharged,
  };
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

  return rows.flatMap((row): ArmyLine | [] => {
    const { unit, source } = row;
    if (!unit) return [];
    const { regiment, reinforced = false } = source;
    return {
      id: newId(),
      catalogUnitId: unit.catalogUnitId,
      ownedUnitId: copiesOf(unitKey(unit)).pop() ?? null,
      name: unit.name,
      models: unit.models,
      points: pointsOf(row),
      regiment: regiment ? { id: regimentId(regiment.number), place: regiment.place } : null,
      reinforced,
    };
  });
}
