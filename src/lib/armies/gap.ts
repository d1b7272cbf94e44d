import type { ArmyLine } from '@contract/records/army.schema';
import { countModels, NO_MODELS } from '@contract/records/unit-progress';
import { type Stage, type StageCounts, STAGES } from '@contract/vocabulary';

import { isOwned } from '@/lib/collection/shown-unit';
import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';

import { type Muster, musterOf } from './muster';
import { type Stock, stockOf, type StockUnit, unitKey } from './stock';

interface Need {
  needed: number;
  owned: number;
  /** Needed minus owned, floored at 0. */
  short: number;
}

export interface Shortfall {
  key: string;
  catalogUnitId: string | null;
  name: string;
  units: Need;
  models: Need;
  /** Models of it on the wishlist. */
  wishlisted: number;
}

/** The models of one owned unit that an army is waiting for. */
export interface Chore {
  unit: StockUnit;
  models: number;
  stages: StageCounts;
}

/** Each unfinished model is in one part only: that of its next step. */
export interface Gap {
  toBuy: Shortfall[];
  /** Short in units but not in models, as when one squad of ten covers two of five. */
  toSplit: Shortfall[];
  toBuild: Chore[];
  toPaint: Chore[];
  unitsShort: number;
  models: { buy: number; build: number; paint: number };
  used: Muster['used'];
}

function needOf(needed: number, owned: number): Need {
  return { needed, owned, short: Math.max(0, needed - owned) };
}

function most<T>(items: readonly T[], amountOf: (item: T) => number): number {
  return items.reduce((highest, item) => Math.max(highest, amountOf(item)), 0);
}

function modelsIn(items: readonly { models: number }[]): number {
  return sumBy(items, (item) => item.models);
}

function shortfallsOf(musters: readonly Muster[], stock: Stock): Shortfall[] {
  const demands = musters.flatMap(({ lines }) => [...groupBy(lines, unitKey).values()]);
  return [...groupBy(demands, (lines) => unitKey(lines[0]))].map(([key, byArmy]) => {
    const rows = stock.rowsOf(key);
    const owned = rows.filter(isOwned);
    const { catalogUnitId, name } = byArmy[0][0];
    const copies = most(byArmy, (lines) => lines.length);
    const ownedCopies = sumBy(owned, (row) => row.quantity);
    return {
      key,
      catalogUnitId,
      name,
      units: needOf(copies, ownedCopies),
      models: needOf(most(byArmy, modelsIn), modelsIn(owned)),
      wishlisted: modelsIn(rows) - modelsIn(owned),
    };
  });
}

function usedByAny(musters: readonly Muster[]): Muster['used'] {
  const used = new Map<string, StageCounts>();
  for (const [unitId, stages] of musters.flatMap((muster) => [...muster.used])) {
    const held = used.get(unitId) ?? { ...NO_MODELS };
    for (const stage of STAGES) held[stage] = Math.max(held[stage], stages[stage]);
    used.set(unitId, held);
  }
  return used;
}

function choresAt(waiting: readonly Stage[], used: Muster['used'], stock: Stock): Chore[] {
  return [...used].flatMap(([unitId, taken]) => {
    const unit = stock.unit(unitId);
    const stages = { ...NO_MODELS };
    for (const stage of waiting) stages[stage] = taken[stage];
    const models = countModels(stages);
    return unit && models > 0 ? { unit, models, stages } : [];
  });
}

/** What is left to buy, build and paint. Armies share models, so several need only what the hungriest does. */
export function gapOf(armies: readonly { lines: readonly ArmyLine[] }[], units: readonly StockUnit[]): Gap {
  const stock = stockOf(units);
  const musters = armies.map(({ lines }) => musterOf(lines, units));
  const shortfalls = shortfallsOf(musters, stock);
  const used = usedByAny(musters);
  const toBuy = shortfalls.filter(({ models }) => models.short > 0);
  const toBuild = choresAt(['unbuilt'], used, stock);
  const toPaint = choresAt(['built', 'primed', 'painting'], used, stock);
  return {
    toBuy,
    toSplit: shortfalls.filter((shortfall) => shortfall.models.short === 0 && shortfall.units.short > 0),
    toBuild,
    toPaint,
    unitsShort: sumBy(shortfalls, (shortfall) => shortfall.units.short),
    models: {
      buy: sumBy(toBuy, ({ models }) => models.short),
      build: modelsIn(toBuild),
      paint: modelsIn(toPaint),
    },
    used,
  };
}
