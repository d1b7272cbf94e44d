import type { ReactNode } from 'react';

import UnitPickerDialog from '@/components/collection/unit-picker-dialog';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { factionName } from '@/lib/catalogue/factions';
import { byName } from '@/lib/collection/grouping';
import { sizeFacts } from '@/lib/collection/shown-unit';
import { sortBy } from '@/lib/lists/sort-by';
import { writtenIds } from '@/lib/paints/recipes';
import { counted, joinFacts } from '@/lib/text/counted';
import { copyRecipe } from '@/repositories/recipes';
import { confirm } from '@/services/feedback';

export default function CopyRecipeDialog({
  recipeId,
  factionId,
  onClose,
}: {
  recipeId: string;
  /** This faction's units are offered first. */
  factionId: string | null;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const units = useRecords('ownedUnit');
  const written = writtenIds(useRecords('recipe'));
  const others = byName(units.filter(({ id }) => id !== recipeId));

  async function copyTo(ids: string[]): Promise<void> {
    const replaced = ids.filter((id) => written.has(id)).length;
    const question = {
      title: `Replace ${counted(replaced, 'recipe')}?`,
      message: 'A unit has one recipe, so this one takes the place of any that is there.',
      confirmLabel: 'Replace',
      destructive: true,
    };
    if (replaced > 0 && !(await confirm(question))) return;
    await save((workspace) => copyRecipe(workspace, recipeId, ids), {
      done: `Recipe copied to ${counted(ids.length, 'unit')}`,
      undo: true,
    });
  }

  return (
    <UnitPickerDialog
      multiple
      title="Copy the recipe to"
      confirmLabel="Copy"
      units={sortBy(others, (unit) => Number(unit.factionId !== factionId))}
      factsOf={(unit) =>
        joinFacts(factionName(unit.factionId), sizeFacts(unit), written.has(unit.id) && 'Has a recipe')
      }
      onChoose={copyTo}
      onClose={onClose}
    />
  );
}
