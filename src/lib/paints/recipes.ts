import type { RecipeStep } from '@contract/records/paints.schema';
import type { Saved } from '@contract/records/table';

import { musterOf } from '@/lib/armies/muster';
import { sortByName } from '@/lib/lists/sort-by-name';

import { type Paint, rangeName } from './paint';

/** `unpainted` is a step that is only a note. */
export type StepStanding = 'owned' | 'not-owned' | 'deleted' | 'unpainted';

/** A step's paint, given the user's record with the step's `paintId`, if there is one. */
export function readStep(
  { paintId, paint }: RecipeStep,
  held: Saved<'paint'> | undefined,
): { paint: Paint | null; standing: StepStanding } {
  if (!paintId) return { paint: null, standing: 'unpainted' };
  if (held) return { paint: held, standing: held.owned ? 'owned' : 'not-owned' };
  return {
    paint: paint ? { ...paint, id: paintId } : null,
    standing: paint?.libraryId ? 'not-owned' : 'deleted',
  };
}

export interface PaintToBuy {
  paint: Paint;
  /** How many recipes call for it. */
  recipes: number;
}

/** Wanted paints, and those that a recipe needs and the user lacks, in the order of a shop's racks. */
export function shoppingListOf(
  paints: readonly Saved<'paint'>[],
  recipes: readonly Saved<'recipe'>[],
): PaintToBuy[] {
  const held = new Set(paints.map(({ id }) => id));
  const list = new Map<string, PaintToBuy>();
  for (const paint of paints) if (!paint.owned) list.set(paint.id, { paint, recipes: 0 });
  for (const { steps } of recipes) {
    const counted = new Set<string>();
    for (const { paintId: id, paint } of steps) {
      if (!id || counted.has(id)) continue;
      counted.add(id);
      const listed = list.get(id);
      if (listed) listed.recipes++;
      else if (paint && !held.has(id)) list.set(id, { paint: { ...paint, id }, recipes: 1 });
    }
  }
  return sortByName(list.values(), ({ paint }) => `${rangeName(paint)} ${paint.name}`);
}

export function shoppingText(list: readonly PaintToBuy[]): string {
  return list.map(({ paint }) => [rangeName(paint), paint.name].filter(Boolean).join(': ')).join('\n');
}

/** Whether an army names a unit or draws on its models. `alike` are the user's units of the same datasheet. */
export function fieldsUnit(
  army: Saved<'army'>,
  unitId: string,
  alike: readonly Saved<'ownedUnit'>[],
): boolean {
  return army.unitIds.includes(unitId) || musterOf(army.lines, alike).used.has(unitId);
}

/** The units and armies whose recipe has a step. */
export function writtenIds(recipes: readonly Saved<'recipe'>[]): Set<string> {
  return new Set(recipes.flatMap(({ targetId, steps }) => (steps.length > 0 ? targetId : [])));
}
