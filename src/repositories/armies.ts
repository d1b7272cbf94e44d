import type { ArmyLine } from '@contract/records/army.schema';

import type { CatalogUnit } from '@/data/types';
import type { Draft } from '@/db/draft';
import { type Order, unwishedBoxes } from '@/lib/armies/cheapest-boxes';
import {
  catalogueLine,
  enlisted,
  joining,
  type LinePatch,
  listFields,
  ownedLines,
  type Posting,
  reposted,
} from '@/lib/armies/edit-lines';
import type { Entry } from '@/lib/armies/entries';
import { isLeader } from '@/lib/armies/groups';
import type { ArmyRules } from '@/lib/armies/rules';
import { type ArmyList, detailsOf } from '@/lib/armies/sheet';

import { draftBox } from './add-units';
import { commit, type Committed, type Workspace } from './commit';

/** One of the army's regiments or, when null, a new one. */
export interface RegimentTarget {
  regimentId: string | null;
}

function editLines(
  workspace: Workspace,
  armyId: string,
  edit: (lines: ArmyLine[], draft: Draft) => ArmyLine[],
): Promise<Committed> {
  return commit(workspace, (draft) =>
    draft.update('army', armyId, ({ lines }) => listFields(edit(lines, draft))),
  );
}

/** Returns the number of lines added, which is one for each copy of each unit. */
export function enlistOwnedUnits(
  workspace: Workspace,
  armyId: string,
  unitIds: readonly string[],
  rules: ArmyRules,
): Promise<Committed<number>> {
  return commit(workspace, (draft) => {
    const added = unitIds.flatMap((id) => ownedLines(draft.require('ownedUnit', id), rules));
    draft.update('army', armyId, ({ lines }) => listFields(enlisted(lines, added, rules, draft.newId)));
    return added.length;
  });
}

/** With no `target`, the unit goes where it fits. */
export function enlistCatalogueUnit(
  workspace: Workspace,
  armyId: string,
  unit: CatalogUnit,
  rules: ArmyRules,
  target?: RegimentTarget,
): Promise<Committed> {
  const line = catalogueLine(unit);
  return editLines(workspace, armyId, (lines, { newId }) => {
    if (!target) return enlisted(lines, [line], rules, newId);
    return [...lines, { ...line, id: newId(), regiment: joining(target.regimentId ?? newId(), unit, lines) }];
  });
}

export function editLine(
  workspace: Workspace,
  armyId: string,
  lineId: string,
  patch: LinePatch,
): Promise<Committed> {
  return editLines(workspace, armyId, (lines) =>
    lines.map((line) => (line.id === lineId ? { ...line, ...patch } : line)),
  );
}

export function repostLine(
  workspace: Workspace,
  armyId: string,
  lineId: string,
  posting: Posting,
): Promise<Committed> {
  return editLines(workspace, armyId, (lines) => reposted(lines, lineId, posting));
}

export function moveToRegiment(
  workspace: Workspace,
  armyId: string,
  entry: Entry,
  { regimentId }: RegimentTarget,
): Promise<Committed> {
  return editLines(workspace, armyId, (lines, { newId }) => {
    const others = lines.filter(({ id }) => id !== entry.id);
    return reposted(lines, entry.id, joining(regimentId ?? newId(), entry, others));
  });
}

/** A follower's copy joins the same regiment, and a leader's leads one of its own. */
export function copyLine(workspace: Workspace, armyId: string, lineId: string): Promise<Committed> {
  return editLines(workspace, armyId, (lines, { newId }) =>
    lines.flatMap((line) => {
      if (line.id !== lineId) return line;
      const regiment: Posting = isLeader(line) ? { id: newId(), place: 'leader' } : line.regiment;
      return [line, { ...line, id: newId(), regiment }];
    }),
  );
}

export function removeLines(
  workspace: Workspace,
  armyId: string,
  lineIds: ReadonlySet<string>,
): Promise<Committed> {
  return editLines(workspace, armyId, (lines) => lines.filter(({ id }) => !lineIds.has(id)));
}

/** Makes a new army from one of the user's own or from a shared one, and returns its id. */
export function copyArmy(workspace: Workspace, army: ArmyList): Promise<Committed<string>> {
  return commit(workspace, (draft) => {
    const copies = army.lines.map(({ ownedUnitId, ...line }) => ({
      ...line,
      ownedUnitId: ownedUnitId && draft.get('ownedUnit', ownedUnitId) ? ownedUnitId : null,
    }));
    return draft.create('army', { ...detailsOf(army), ...listFields(copies) });
  });
}

export function wishlistOrders(workspace: Workspace, orders: readonly Order[]): Promise<Committed> {
  return commit(workspace, (draft) => {
    const wishes = draft.before.where('ownedUnit', 'status', 'wishlist');
    for (const { box, items } of unwishedBoxes(orders, wishes))
      draftBox(draft, box, items, { status: 'wishlist' });
  });
}
