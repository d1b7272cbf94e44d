import { listFields } from '@/lib/armies/edit-lines';
import { armyLinesOf, extrasOf, fitPoints } from '@/lib/imports/army-lines';
import type { ImportedUnit, PlannedRow } from '@/lib/imports/plan';
import type { PaintRow } from '@/lib/imports/plan-paint-sheet';
import type { PastMatches, RosterPlan } from '@/lib/imports/plan-roster';

import { draftUnits } from './add-units';
import { commit, type Committed, type Workspace } from './commit';
import { draftPaint } from './paints';

/** `update` replaces the list of the army that has the same name. */
export type ArmyAction = 'new' | 'update' | 'none';

/** The note that holds this device's `PastMatches`. */
export const PAST_MATCHES_NOTE = 'pastMatches';

type UnitRows = readonly (PlannedRow & { unit: ImportedUnit | null })[];

function tickedUnits(rows: UnitRows): ImportedUnit[] {
  return rows.flatMap(({ ticked, unit }) => (ticked && unit ? unit : []));
}

/** Returns the army's id. */
export function importRoster(
  workspace: Workspace,
  plan: RosterPlan,
  action: ArmyAction,
): Promise<Committed<string | null>> {
  const { roster, faction, rows, namesake, freeName, newMatches } = plan;
  return commit(workspace, (draft) => {
    draft.notes.set(PAST_MATCHES_NOTE, {
      ...workspace.store.note<PastMatches>(PAST_MATCHES_NOTE),
      ...newMatches,
    });
    const added = new Set(draftUnits(draft, tickedUnits(rows)));
    if (action === 'none') return null;
    const units = [
      ...draft.before.all('ownedUnit').filter(({ id }) => !added.has(id)),
      ...[...added].map((id) => draft.require('ownedUnit', id)),
    ];
    // What the file does not say stays as it is in an army that is updated.
    const list = {
      factionId: faction?.id,
      pointsLimit: fitPoints(roster.pointsLimit) ?? undefined,
      ...extrasOf(plan),
      ...listFields(armyLinesOf(rows, units, draft.newId)),
    };
    if (action === 'new' || !namesake)
      return draft.create('army', { name: freeName, system: roster.system, ...list });
    draft.update('army', namesake.id, list);
    return namesake.id;
  });
}

export function importUnits(workspace: Workspace, rows: UnitRows): Promise<Committed<string[]>> {
  return commit(workspace, (draft) => draftUnits(draft, tickedUnits(rows)));
}

export function importPaints(workspace: Workspace, rows: readonly PaintRow[]): Promise<Committed<string[]>> {
  return commit(workspace, (draft) =>
    rows.flatMap(({ ticked, paint }) => (ticked ? draftPaint(draft, paint) : [])),
  );
}
