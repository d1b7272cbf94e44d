import type { RecordEntry } from './entry';
import type { PaintFields, RecipeFields } from './paints.schema';

export const PAINT_FINISHES = [
  'opaque',
  'metallic',
  'wash',
  'contrast',
  'ink',
  'effect',
  'primer',
  'medium',
] as const;
export type PaintFinish = (typeof PAINT_FINISHES)[number];

export const paint: RecordEntry<PaintFields> = {
  plural: 'paints',
  label: 'Paints',
  defaults: { libraryId: null, name: '', brand: '', range: '', colourHex: null, finish: null, owned: true },
  usage: () => ({ limit: 'paints', amount: 1 }),
};

export const recipe: RecordEntry<RecipeFields> = {
  plural: 'recipes',
  label: 'Recipes',
  defaults: { scope: 'unit', targetId: '', steps: [] },
  lists: ['steps'],
  parent: ({ scope, targetId }) => ({ type: scope === 'unit' ? 'ownedUnit' : 'army', id: targetId }),
  needs: (after, before) =>
    after.scope === 'army' && after.steps.length > (before?.steps.length ?? 0) ? 'armyRecipes' : null,
};
