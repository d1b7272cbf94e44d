import type { RecipeStep } from '@contract/records/paints.schema';

import { paintsPart } from '@/data/paints';
import { memoise } from '@/lib/lists/memoise';
import { sortBy } from '@/lib/lists/sort-by';
import { fromLibrary, labelOf, type Paint } from '@/lib/paints/paint';

import type { Random } from './random';
import type { Sample } from './sample';

/** A Citadel range and a note for each step. */
const SCHEME = [
  ['Spray', 'Prime'],
  ['Base', 'Armour, two thin coats'],
  ['Base', 'Cloth and trim'],
  ['Shade', 'In the recesses only'],
  ['Layer', 'Edge highlight'],
];

/** Half of a desk comes from the ranges that the recipes use, until those run short. */
function deskOf(paints: readonly Paint[], size: number, random: Random): Paint[] {
  const shuffled = sortBy(paints, random.next);
  const isStaple = ({ brand, range }: Paint): boolean =>
    brand === 'Citadel' && SCHEME.some(([used]) => used === range);
  const staples = shuffled.filter(isStaple).slice(0, Math.min(size / 2, 150));
  return [...staples, ...shuffled.filter((paint) => !isStaple(paint))].slice(0, size);
}

function schemeOf(citadel: readonly Paint[], random: Random): RecipeStep[] {
  return SCHEME.map(([range, note], index) => {
    const paint = random.pick(citadel.filter((pot) => pot.range === range));
    return { id: `step-${index + 1}`, paintId: paint.id, paint: labelOf(paint), note };
  });
}

function isOneInTen({ id }: { id: string }): boolean {
  return id.endsWith('1');
}

/** As many paints as units, and a colour scheme for each faction on every tenth unit and army. */
export async function seedPaints({ store, size, random }: Sample): Promise<void> {
  const paints = (await paintsPart.load()).map(fromLibrary);
  const citadel = paints.filter(({ brand }) => brand === 'Citadel');
  const stepsOf = memoise<string | null, RecipeStep[]>(() => schemeOf(citadel, random), String);
  const units = store.records.all('ownedUnit').filter(isOneInTen);
  const armies = store.records.all('army').filter(isOneInTen);

  await store.write((draft) => {
    for (const paint of deskOf(paints, size, random)) {
      draft.put('paint', paint.id, { ...labelOf(paint), owned: random.chance(0.92) });
    }
    for (const [scope, targets] of [
      ['unit', units],
      ['army', armies],
    ] as const) {
      for (const { id, factionId } of targets)
        draft.put('recipe', id, { scope, targetId: id, steps: stepsOf(factionId) });
    }
  });
}
