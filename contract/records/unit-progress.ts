import { STAGES, type StageCounts } from '@contract/vocabulary';

import type { Finish, OwnedUnitFields } from './collection.schema';

export type Progress = Pick<OwnedUnitFields, 'status' | 'stages' | 'finishes'>;

export const NO_MODELS: StageCounts = { unbuilt: 0, built: 0, primed: 0, painting: 0, finished: 0 };

export function countModels(stages: StageCounts): number {
  return STAGES.reduce((sum, stage) => sum + stages[stage], 0);
}

export function sumStages(units: Iterable<{ stages: StageCounts }>): StageCounts {
  const total = { ...NO_MODELS };
  for (const { stages } of units) for (const stage of STAGES) total[stage] += stages[stage];
  return total;
}

/** Extra models are Unbuilt; missing ones come off the least advanced stage. */
function fitStages(stages: StageCounts, models: number): StageCounts {
  let surplus = countModels(stages) - models;
  if (surplus === 0) return stages;
  const fitted = { ...stages };
  for (const stage of STAGES) {
    const taken = Math.min(surplus, fitted[stage]);
    fitted[stage] -= taken;
    surplus -= taken;
  }
  return fitted;
}

/** Models that moved back retract the newest finishes; finished models with no entry are undated. */
function fitFinishes(finishes: Finish[], finished: number): Finish[] {
  const fitted: Finish[] = [];
  let left = finished;
  for (const finish of finishes) {
    const models = Math.min(left, finish.models);
    if (models > 0) fitted.push({ ...finish, models });
    left -= models;
  }
  return left > 0 ? [{ date: null, models: left }, ...fitted] : fitted;
}

/** Progress that agrees with a model count, whose status is the least advanced stage that holds a model. */
export function fitProgress(progress: Progress, models: number): Progress {
  if (progress.status === 'wishlist') return { status: 'wishlist', stages: NO_MODELS, finishes: [] };
  const stages = fitStages(progress.stages, models);
  const status = STAGES.find((stage) => stages[stage] > 0) ?? 'unbuilt';
  return { status, stages, finishes: fitFinishes(progress.finishes, stages.finished) };
}

/** The progress of a unit that is added or imported with all its models at one status. It earns no credit. */
export function startingProgress(status: Progress['status'], models: number): Progress {
  return fitProgress({ status, stages: { ...NO_MODELS, [status]: models }, finishes: [] }, models);
}

export function finishedAt({ finishes }: Pick<Progress, 'finishes'>): string | null {
  return finishes.reduce<string | null>(
    (last, { date }) => (date && (!last || date > last) ? date : last),
    null,
  );
}
