import type { Edit } from '@contract/records/codec';
import { fitProgress } from '@contract/records/unit-progress';
import type { Currency, Role, Tag } from '@contract/vocabulary';

import type { CatalogUnit } from '@/data/types';
import type { Draft } from '@/db/draft';
import { draftDay } from '@/db/read-settings';
import { datasheetFields } from '@/lib/catalogue/unit-fields';
import { acquisitionDay } from '@/lib/collection/acquisition';
import { afterMove, type Move, redated } from '@/lib/collection/moves';
import { repriced, type Repricing } from '@/lib/collection/prices';
import { roleTargetId } from '@/lib/collection/role-counters';
import { isOwned } from '@/lib/collection/shown-unit';

import { commit, type Committed, type Workspace } from './commit';
import { updateRecords } from './records';

/** `day` dates the models that it finishes, and a likely purchase of a unit that leaves the wishlist. */
export function draftMove(draft: Draft, id: string, move: Move, day: string = draftDay(draft)): void {
  draft.update('ownedUnit', id, (unit) => {
    const progress = afterMove(unit, move, day);
    if (isOwned(unit) || !isOwned(progress)) return progress;
    const acquiredOn =
      unit.acquiredOn ?? acquisitionDay({ status: move.to }, draft.before.all('ownedUnit'), day);
    return { ...progress, acquiredOn };
  });
}

/** The models of one unit that a move finished, and the day that it gave them. */
export interface NewFinish {
  unitId: string;
  day: string;
  models: number;
}

function draftMoves(draft: Draft, ids: readonly string[], move: Move): NewFinish[] {
  const day = draftDay(draft);
  return ids.flatMap((unitId) => {
    const before = draft.require('ownedUnit', unitId).stages.finished;
    draftMove(draft, unitId, move, day);
    const models = move.to === 'finished' ? draft.require('ownedUnit', unitId).stages.finished - before : 0;
    return models > 0 ? { unitId, day, models } : [];
  });
}

/** It passes over units that are gone. */
function draftLongAgo(draft: Draft, finishes: readonly NewFinish[]): void {
  for (const { unitId, day, models } of finishes) {
    const unit = draft.get('ownedUnit', unitId);
    if (unit) draft.update('ownedUnit', unitId, { finishes: redated(unit.finishes, day, null, models) });
  }
}

export function moveModels(
  workspace: Workspace,
  ids: readonly string[],
  move: Move,
): Promise<Committed<NewFinish[]>> {
  return commit(workspace, (draft) => draftMoves(draft, ids, move));
}

/** Takes a move's finishes out of the pace. Others of that day keep their date. */
export function undateFinishes(workspace: Workspace, finishes: readonly NewFinish[]): Promise<Committed> {
  return commit(workspace, (draft) => draftLongAgo(draft, finishes));
}

/** Finishes every model with no date. Those that were finished already keep theirs. */
export function finishLongAgo(workspace: Workspace, ids: readonly string[]): Promise<Committed> {
  return commit(workspace, (draft) => draftLongAgo(draft, draftMoves(draft, ids, { to: 'finished' })));
}

/** Changes a unit's size or what it is. Another faction drops its sub-faction. */
export function editUnit(workspace: Workspace, id: string, edit: Edit<'ownedUnit'>): Promise<Committed> {
  return commit(workspace, (draft) => {
    const unit = draft.require('ownedUnit', id);
    draft.update('ownedUnit', id, edit);
    const { factionId, models } = draft.require('ownedUnit', id);
    if (factionId !== unit.factionId) draft.update('ownedUnit', id, { subFactionId: null });
    // This usually stamps nothing, so painting logged on another device survives. It matters after a unit
    // has shrunk, when new models would otherwise take the stages of those that left.
    draft.update('ownedUnit', id, fitProgress(unit, models));
  });
}

/** Null is "long ago". */
export function redateFinish(
  workspace: Workspace,
  id: string,
  from: string | null,
  to: string | null,
): Promise<Committed> {
  return updateRecords(workspace, 'ownedUnit', [id], (unit) => ({
    finishes: redated(unit.finishes, from, to),
  }));
}

export function retagUnits(
  workspace: Workspace,
  ids: readonly string[],
  { add, remove }: { add: readonly Tag[]; remove: readonly Tag[] },
): Promise<Committed> {
  return updateRecords(workspace, 'ownedUnit', ids, ({ tags }) => ({
    tags: [...new Set([...tags, ...add])].filter((tag) => !remove.includes(tag)),
  }));
}

export function changeCurrency(
  workspace: Workspace,
  id: string,
  currency: Currency,
  how: Repricing,
): Promise<Committed> {
  // Stored prices read in the unit's currency, so converting has nothing else to write.
  return updateRecords(workspace, 'ownedUnit', [id], (unit) =>
    how === 'convert' ? { currency } : repriced(unit, currency, how),
  );
}

/** Links a unit to the catalogue, or switches its build. The owner's sub-faction stays where it still fits. */
export function linkUnit(workspace: Workspace, id: string, datasheet: CatalogUnit): Promise<Committed> {
  return commit(workspace, (draft) => {
    const unit = draft.require('ownedUnit', id);
    draft.update('ownedUnit', id, {
      ...datasheetFields(datasheet),
      subFactionId:
        datasheet.subFactionId ?? (unit.factionId === datasheet.factionId ? unit.subFactionId : null),
    });
    if (!isOwned(unit) || !unit.catalogUnitId || unit.catalogUnitId === datasheet.id) return;
    // The new build grants a wish for it, as buying one would.
    const wish = draft.before
      .where('ownedUnit', 'status', 'wishlist')
      .find(({ catalogUnitId, models }) => catalogUnitId === datasheet.id && models <= unit.models);
    if (wish) draft.remove('ownedUnit', wish.id);
  });
}

export function setRoleTarget(
  workspace: Workspace,
  factionId: string,
  role: Role,
  target: number,
): Promise<Committed> {
  return commit(workspace, (draft) =>
    draft.put('roleTarget', roleTargetId(factionId, role), { factionId, role, target }),
  );
}
