import type { ArmyLine } from '@contract/records/army.schema';
import { countModels, fitProgress, NO_MODELS } from '@contract/records/unit-progress';
import type { StageCounts } from '@contract/vocabulary';

let serial = 0;

export function line(catalogUnitId: string | null, models: number, fields: Partial<ArmyLine> = {}): ArmyLine {
  const defaults = { ownedUnitId: null, points: null, regiment: null, reinforced: false };
  return {
    id: `line-${++serial}`,
    catalogUnitId,
    name: String(catalogUnitId),
    models,
    ...defaults,
    ...fields,
  };
}

export function owned(catalogUnitId: string | null, counts: Partial<StageCounts>, fields: object = {}) {
  const stages = { ...NO_MODELS, ...counts };
  const models = countModels(stages);
  return {
    id: `unit-${++serial}`,
    catalogUnitId,
    name: String(catalogUnitId),
    role: 'infantry' as const,
    quantity: 1,
    models,
    boxId: null,
    ...fitProgress({ status: 'unbuilt', stages, finishes: [], ...fields }, models),
    ...fields,
  };
}
