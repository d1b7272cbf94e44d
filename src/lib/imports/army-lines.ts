import { type ArmyFields, type ArmyLine, MOST_POINTS } from '@contract/records/army.schema';
import { STAGES } from '@contract/vocabulary';

import { isScenery } from '@/lib/armies/groups';
import { auxiliarySurcharge } from '@/lib/armies/points';
import { stockOf, type StockUnit, unitKey } from '@/lib/armies/stock';
import { isOwned } from '@/lib/collection/shown-unit';
import { memoise } from '@/lib/lists/memoise';
import { sortBy } from '@/lib/lists/sort-by';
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

/** The mean stage of a unit's models. */
function progressOf({ stages, models }: StockUnit): number {
  return sumBy(STAGES, (stage) => STAGES.indexOf(stage) * stages[stage]) / models;
}

/** Each call uses up some models, the most advanced copy's first, and names the copy that it began with. */
function createDealer(copies: readonly StockUnit[]): (models: number) => string | null {
  const held = copies.filter((unit) => isOwned(unit) || !unit.catalogUnitId);
  const pile = sortBy(held.reverse(), progressOf);
  let dealt = 0;
  return (models) => {
    const first = pile.at(-1);
    dealt += models;
    for (let top = first; top && dealt >= top.models; top = pile.at(-1)) {
      dealt -= top.models;
      pile.pop();
    }
    return first?.id ?? null;
  };
}

/** A line for each known row, tied to one of the user's copies while any has models left. */
export function armyLinesOf(
  rows: readonly RosterRow[],
  units: readonly StockUnit[],
  newId: () => string,
): ArmyLine[] {
  const regimentId = memoise<number, string>(() => newId(), String);
  const dealerOf = memoise((key: string) => createDealer(stockOf(units).rowsOf(key)), String);

  return rows.flatMap((row): ArmyLine | [] => {
    const { unit, source } = row;
    if (!unit) return [];
    const { regiment, reinforced = false } = source;
    return {
      id: newId(),
      catalogUnitId: unit.catalogUnitId,
      ownedUnitId: dealerOf(unitKey(unit))(unit.models),
      name: unit.name,
      models: unit.models,
      points: pointsOf(row),
      regiment: regiment ? { id: regimentId(regiment.number), place: regiment.place } : null,
      reinforced,
    };
  });
}
