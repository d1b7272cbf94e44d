import type { Finish } from '@contract/records/collection.schema';
import { countModels, fitProgress, type Progress, startingProgress } from '@contract/records/unit-progress';
import { type Stage, type StageCounts, STAGES, type Status, STATUSES } from '@contract/vocabulary';

import { groupBy } from '@/lib/lists/group-by';
import { sumBy } from '@/lib/lists/sum-by';

/** With only `to`, every model moves. A unit joins the wishlist whole, whatever the rest says. */
export interface Move {
  to: Status;
  /** Without it, the models nearest behind `to` go first, then those nearest past it. */
  from?: Stage;
  /** At most this many. */
  count?: number;
}

export function nextStatus(status: Status): Stage | undefined {
  return STAGES[STATUSES.indexOf(status)];
}

/** Takes a unit's least advanced models on by one stage. A finished unit has no such move. */
export function onwardMove({ status }: Pick<Progress, 'status'>): Move | undefined {
  const to = nextStatus(status);
  return to && { to, from: status === 'wishlist' ? undefined : status };
}

/** One entry a day, oldest first, so that moving back retracts the newest credit. */
function inOrder(finishes: readonly Finish[]): Finish[] {
  return [...groupBy(finishes, ({ date }) => date)]
    .map(([date, sameDay]) => ({ date, models: sumBy(sameDay, ({ models }) => models) }))
    .sort((a, b) => ((a.date ?? '') < (b.date ?? '') ? -1 : 1));
}

function shifted(stages: StageCounts, to: Stage, { from, count = Infinity }: Move): StageCounts {
  const at = STAGES.indexOf(to);
  const sources = from ? [from] : [...STAGES.slice(0, at).reverse(), ...STAGES.slice(at + 1)];
  const next = { ...stages };
  let left = count;
  for (const source of sources) {
    const taken = Math.min(left, next[source]);
    next[source] -= taken;
    next[to] += taken;
    left -= taken;
  }
  return next;
}

/** A unit's progress after a move on `day`. Models that leave the wishlist start from Unbuilt. */
export function afterMove(unit: Progress & { models: number }, move: Move, day: string): Progress {
  if (move.to === 'wishlist') return startingProgress('wishlist', unit.models);
  const start = unit.status === 'wishlist' ? startingProgress('unbuilt', unit.models) : unit;
  const stages = shifted(start.stages, move.to, move);
  const models = stages.finished - start.stages.finished;
  const finishes = models > 0 ? inOrder([...start.finishes, { date: day, models }]) : start.finishes;
  return fitProgress({ status: move.to, stages, finishes }, unit.models);
}

/** Gives the models finished on one day, or `count` of them, another day. Null is "long ago". */
export function redated(
  finishes: readonly Finish[],
  from: string | null,
  to: string | null,
  count: number = Infinity,
): Finish[] {
  const parts = inOrder(finishes).flatMap(({ date, models }) => {
    const taken = date === from ? Math.min(count, models) : 0;
    return [
      { date, models: models - taken },
      { date: to, models: taken },
    ];
  });
  return inOrder(parts.filter(({ models }) => models > 0));
}

/** How many models a move takes on, and how many it takes back. */
export function effectOf(unit: Progress & { models: number }, move: Move): { on: number; back: number } {
  if (move.to === 'wishlist') return { on: 0, back: countModels(unit.stages) };
  if (unit.status === 'wishlist') return { on: Math.min(unit.models, move.count ?? Infinity), back: 0 };
  const after = shifted(unit.stages, move.to, move);
  const at = STAGES.indexOf(move.to);
  const leaving = (stage: Stage): number => unit.stages[stage] - after[stage];
  return { on: sumBy(STAGES.slice(0, at), leaving), back: sumBy(STAGES.slice(at + 1), leaving) };
}
