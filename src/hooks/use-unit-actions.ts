import { STATUS_LABELS } from '@/constants/labels';
import { effectOf, type Move } from '@/lib/collection/moves';
import { type OwnedUnit, unitName } from '@/lib/collection/shown-unit';
import { counted } from '@/lib/text/counted';
import type { Committed } from '@/repositories/commit';
import { deleteRecords } from '@/repositories/records';
import { moveModels, type NewFinish, undateFinishes } from '@/repositories/units';

import { useSave } from './use-save';

type Moved = Promise<Committed<NewFinish[]> | undefined>;

export interface UnitActions {
  move(unit: OwnedUnit, move: Move): Moved;
  /** `subject` is what the snackbar calls them, such as "5 units". */
  moveAll(subject: string, ids: readonly string[], move: Move): Moved;
  remove(unit: OwnedUnit): Promise<Committed | undefined>;
}

function subjectOf(unit: OwnedUnit, move: Move): string {
  const { on, back } = effectOf(unit, move);
  const models = on + back;
  return models < unit.models ? `${unitName(unit)}: ${counted(models, 'model')}` : unitName(unit);
}

/** What is done to units from several screens, each with its snackbar and Undo. */
export function useUnitActions(): UnitActions {
  const save = useSave();

  function undate(subject: string, finishes: readonly NewFinish[]): void {
    void save((workspace) => undateFinishes(workspace, finishes), {
      done: `${subject} finished long ago`,
      undo: true,
    });
  }

  function moveAll(subject: string, ids: readonly string[], move: Move): Moved {
    return save((workspace) => moveModels(workspace, ids, move), {
      done: (finishes) =>
        `${subject} ${finishes.length > 0 ? 'finished today' : `moved to ${STATUS_LABELS[move.to]}`}`,
      undo: true,
      // Someone who is cataloguing an old army did not paint it today.
      action: (finishes) =>
        finishes.length > 0 ? { label: 'Long ago', onPress: () => undate(subject, finishes) } : undefined,
    });
  }

  return {
    move: (unit, move) => moveAll(subjectOf(unit, move), [unit.id], move),
    moveAll,
    remove: (unit) =>
      save((workspace) => deleteRecords(workspace, 'ownedUnit', [unit.id]), {
        done: `${unitName(unit)} deleted`,
        undo: true,
      }),
  };
}
