import type { ArmyLine } from '@contract/records/army.schema';
import { NO_MODELS, sumStages } from '@contract/records/unit-progress';
import { type Stage, type StageCounts, STAGES } from '@contract/vocabulary';

import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';

import { datasheetOf, stockOf, type StockUnit, unitKey } from './stock';

/** A line with the owned models that fill it. */
export interface FilledLine extends ArmyLine {
  stages: StageCounts;
  /** Models that the line needs and the collection lacks. */
  missing: number;
}

export interface Muster {
  lines: FilledLine[];
  /** Every model that the list needs, owned or not. */
  models: number;
  stages: StageCounts;
  missing: number;
  /** Finished models as a rounded percentage of `models`. */
  completion: number;
  /** The models taken from each owned unit, by its id. */
  used: ReadonlyMap<string, StageCounts>;
}

/** One owned unit's models at one stage that no line has taken yet. */
interface Pile {
  unitId: string;
  stage: Stage;
  left: number;
}

const BEST_FIRST = [...STAGES].reverse();

function pilesOf(rows: readonly StockUnit[]): Pile[] {
  return BEST_FIRST.flatMap((stage) =>
    rows
      .filter((row) => row.stages[stage] > 0)
      .map((row) => ({ unitId: row.id, stage, left: row.stages[stage] })),
  );
}

function take(line: FilledLine, pile: Pile, used: Map<string, StageCounts>): void {
  const models = Math.min(line.missing, pile.left);
  if (models === 0) return;
  const taken = used.get(pile.unitId) ?? { ...NO_MODELS };
  used.set(pile.unitId, taken);
  taken[pile.stage] += models;
  line.stages[pile.stage] += models;
  line.missing -= models;
  pile.left -= models;
}

function fill(lines: FilledLine[], piles: Pile[], used: Map<string, StageCounts>): void {
  const byUnit = groupBy<Pile, string | null>(piles, (pile) => pile.unitId);
  for (const line of lines) byUnit.get(line.ownedUnitId)?.forEach((pile) => take(line, pile, used));
  let next = 0;
  for (const line of lines) {
    while (line.missing > 0 && next < piles.length) {
      take(line, piles[next], used);
      if (piles[next].left === 0) next++;
    }
  }
}

/**
 * Fills an army's lines from a collection, using no model twice. A line takes from the unit that it was made
 * from, and then the most advanced models of any other copy.
 */
export function musterOf(armyLines: readonly ArmyLine[], units: readonly StockUnit[]): Muster {
  const stock = stockOf(units);
  const used = new Map<string, StageCounts>();
  const lines = armyLines.map((line) => ({
    ...line,
    ...datasheetOf(line, stock),
    stages: { ...NO_MODELS },
    missing: line.models,
  }));
  for (const [key, alike] of groupBy(lines, unitKey)) fill(alike, pilesOf(stock.rowsOf(key)), used);

  const models = sumBy(lines, (line) => line.models);
  const stages = sumStages(lines);
  const completion = models > 0 ? Math.round((100 * stages.finished) / models) : 0;
  return { lines, models, stages, missing: sumBy(lines, (line) => line.missing), completion, used };
}
