import type { Saved } from '@contract/records/table';
import { type StageCounts, STAGES } from '@contract/vocabulary';

import { STATUS_LABELS, TAG_LABELS } from '@/constants/labels';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';

export type OwnedUnit = Saved<'ownedUnit'>;

/** All that the lists read of a unit. None of it is private, so they show a friend's collection too. */
export type ShownUnit = Pick<
  OwnedUnit,
  | 'id'
  | 'name'
  | 'customName'
  | 'system'
  | 'factionId'
  | 'subFactionId'
  | 'role'
  | 'legacy'
  | 'quantity'
  | 'models'
  | 'status'
  | 'stages'
>;

export function isOwned({ status }: Pick<ShownUnit, 'status'>): boolean {
  return status !== 'wishlist';
}

export function unitName({ name, customName }: Pick<ShownUnit, 'name' | 'customName'>): string {
  return customName ?? name;
}

/** "2 units · 20 models". */
export function sizeFacts({ quantity, models }: Pick<ShownUnit, 'quantity' | 'models'>): string {
  return joinFacts(counted(quantity, 'unit'), counted(models, 'model'));
}

/** The line under a unit's name. A nickname takes the title, so the catalogue's name comes here. */
export function unitFacts(unit: ShownUnit): string {
  return joinFacts(unit.customName && unit.name, sizeFacts(unit), unit.legacy && 'Legacy');
}

/** "7 unbuilt", "3 finished": one for each stage that holds a model. */
export function stageFacts(stages: StageCounts): string[] {
  return STAGES.filter((stage) => stages[stage] > 0).map(
    (stage) => `${formatCount(stages[stage])} ${STATUS_LABELS[stage].toLowerCase()}`,
  );
}

export function tagFacts({ tags }: Pick<OwnedUnit, 'tags'>): string {
  return tags.map((tag) => TAG_LABELS[tag]).join(', ');
}
