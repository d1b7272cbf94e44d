import type { RecipeFields, RecipeStep } from '@contract/records/paints.schema';

import type { Draft } from '@/db/draft';
import { labelOf, type Paint } from '@/lib/paints/paint';

import { commit, type Committed, type Workspace } from './commit';

/** The unit or army that a recipe is for. */
export type RecipeTarget = Pick<RecipeFields, 'scope' | 'targetId'>;

type StepsEdit = (steps: RecipeStep[]) => RecipeStep[];

function draftSteps(draft: Draft, { scope, targetId }: RecipeTarget, edit: StepsEdit): void {
  draft.require(scope === 'unit' ? 'ownedUnit' : 'army', targetId);
  draft.put('recipe', targetId, { scope, targetId, steps: edit(draft.get('recipe', targetId)?.steps ?? []) });
}

function editSteps(workspace: Workspace, target: RecipeTarget, edit: StepsEdit): Promise<Committed> {
  return commit(workspace, (draft) => draftSteps(draft, target, edit));
}

/** The step as it is now, with what a form changed since it was `opened`. */
function withStepEdits(held: RecipeStep, typed: RecipeStep, opened?: RecipeStep): RecipeStep {
  const { paintId, paint } = typed.paintId === opened?.paintId ? held : typed;
  const { note } = typed.note === opened?.note ? held : typed;
  return { ...held, paintId, paint, note };
}

/** Rewrites the step with this `id`, or adds one at the end. Its paint does not join the user's paints. */
export function saveStep(
  workspace: Workspace,
  target: RecipeTarget,
  { id, paint, note }: { id?: string; paint: Paint | null; note: string },
  opened?: RecipeStep,
): Promise<Committed> {
  return commit(workspace, (draft) => {
    const saved = {
      id: id ?? draft.newId(),
      paintId: paint?.id ?? null,
      paint: paint && labelOf(paint),
      note,
    };
    draftSteps(draft, target, (steps) =>
      steps.some((step) => step.id === id)
        ? steps.map((step) => (step.id === id ? withStepEdits(step, saved, opened) : step))
        : [...steps, saved],
    );
  });
}

export function removeStep(workspace: Workspace, target: RecipeTarget, id: string): Promise<Committed> {
  return editSteps(workspace, target, (steps) => steps.filter((step) => step.id !== id));
}

export function moveStep(
  workspace: Workspace,
  target: RecipeTarget,
  id: string,
  by: -1 | 1,
): Promise<Committed> {
  return editSteps(workspace, target, (steps) => {
    const from = steps.findIndex((step) => step.id === id);
    if (from < 0 || !steps[from + by]) return steps;
    const moved = [...steps];
    [moved[from], moved[from + by]] = [steps[from + by], steps[from]];
    return moved;
  });
}

/** Gives each unit its own copy of a recipe, in place of any that it has. */
export function copyRecipe(
  workspace: Workspace,
  recipeId: string,
  unitIds: readonly string[],
): Promise<Committed> {
  return commit(workspace, (draft) => {
    // Steps keep their ids, so the same copy made on two devices merges into one.
    const { steps } = draft.require('recipe', recipeId);
    for (const targetId of unitIds) draftSteps(draft, { scope: 'unit', targetId }, () => steps);
  });
}
