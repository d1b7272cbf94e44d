import { STATUS_LABELS } from '@/constants/labels';
import { effectOf, type Move } from '@/lib/collection/moves';
import { type OwnedUnit, unitName } from '@/lib/collection/shown-unit';
import { counted } from '@/lib/text/counted';
import type { Committed } from '@/repositories/commit';
import { deleteRecords } from '@/repositories/records';
import { moveModels } from '@/repositories/units';

import { useSave } from './use-save';

export interface UnitActions {
  move(unit: OwnedUnit, move: Move): Promise<Committed | undefined>;
  remove(unit: OwnedUnit): Promise<Committed | undefined>;
}

function describeMove(unit: OwnedUnit, move: Move): string {
  const { on, back } = effectOf(unit, move);
  const models = on + back;
  const part = models < unit.models ? `: ${counted(models, 'model')}` : '';
  return `${unitName(unit)}${part} moved to ${STATUS_LABELS[move.to]}`;
}

/** What is done to one unit from several screens, each with its snackbar and Undo. */
export function useUnitActions(): UnitActions {
  const save = useSave();
  return {
    move: (unit, move) =>
      save((workspace) => moveModels(workspace, [unit.id], move), {
        done: describeMove(unit, move),
        undo: true,
      }),
    remove: (unit) =>
      save((workspace) => deleteRecords(workspace, 'ownedUnit', [unit.id]), {
        done: `${unitName(unit)} deleted`,
        undo: true,
      }),
  };
}
