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

export function moveModels(workspace: Workspace, ids: readonly string[], move: Move): Promise<Committed> {
  return commit(workspace, (draft) => {
    const day = draftDay(draft);
    for (const id of ids) draftMove(draft, id, move, day);
  });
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
