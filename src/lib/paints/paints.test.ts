import { describe, expect, test } from 'vitest';

import { arrangePaints } from './arrange';
import { canStandIn, closestOwned, equivalentsOf } from './closest';
import { finishOf } from './finish';
import { paintFormSchema } from './forms';
import { findInLibrary, paintLibraryPart } from './library';

const library = await paintLibraryPart.load();

function pot(name: string, colourHex: string | null, more = {}) {
  return {
    id: name,
    libraryId: null,
    name,
    brand: '',
    range: '',
    colourHex,
    finish: null,
    owned: true,
    ...more,
  };
}

const scored = (matches) => matches.map(({ paint, difference }) => [paint.id, difference.toFixed(2)]);

test.each([
  ['Base', 'Macragge Blue', 'opaque'],
  ['Base', 'Steel Legion Drab', 'opaque'],
  ['Model Color', 'Gold Brown', 'opaque'],
  ['Model Color', 'Medium Flesh Tone', 'opaque'],
  ['Foundry Paint System', 'Red Oxide Shade', 'opaque'],
  ['Skin Tones Paint Set', 'Pearl Skin', 'opaque'],
  ['Layer', 'Pink Horror', 'opaque'],
  ['Air', 'Clear Doped Linen', 'opaque'],
  ['Kimera Kolors Expansion Set 1', 'Oxide Brown Medium', 'opaque'],
  ['Base', 'Leadbelcher', 'metallic'],
  ['Layer', 'Runefang Steel', 'metallic'],
  ['Figures', 'Gun Metal -88-', 'metallic'],
  ['Model Air', 'Signal Red (Metallic)', 'metallic'],
  ['Metal N Alchemy Range', 'Amber Alchemy', 'metallic'],
  ['Speedpaint Set 2.0', 'Hoplite Gold', 'metallic'],
  ['Wave 1', 'Plate Armour', 'metallic'],
  ['Wave 1', 'Mythril Blade', 'metallic'],
  ['Shade', 'Druchii Violet', 'wash'],
  ['Warpaints', 'Strong Tone', 'wash'],
  ['Wave 1', 'Oblivion Black Wash', 'wash'],
  ['Contrast', 'Talassar Blue', 'contrast'],
  ['Xpress Color', 'Dwarf Skin', 'contrast'],
  ['Dipping Inks', 'Red Cloak Dip', 'contrast'],
  ['Air', 'Angron Red Clear', 'ink'],
  ['Game Color', 'Black Ink', 'ink'],
  ['Technical', 'Stirland Mud', 'effect'],
  ['Technical', 'Contrast Medium', 'medium'],
  ['Metal Color', 'Gloss Metal Varnish', 'medium'],
  ['Master Series Paints Core Colors', 'Anti-Shine Additive', 'medium'],
  ['Spray', 'Chaos Black', 'primer'],
])('%s, %s is %s', (range, name, finish) => {
  expect(finishOf({ range, name })).toBe(finish);
});

describe('closest paint', () => {
  const blue = pot('Blue', '#0D407F');

  // These differences come from a separate implementation of CIEDE2000. By RGB distance, Greener would lead.
  test('ranks by CIEDE2000', () => {
    const desk = [
      pot('Red', '#9A1115'),
      pot('Greener', '#0D507F'),
      pot('Redder', '#30407F'),
      pot('Bluer', '#0D4099'),
    ];
    expect(scored(closestOwned(blue, desk, 4))).toEqual([
      ['Bluer', '4.00'],
      ['Redder', '4.83'],
      ['Greener', '6.47'],
      ['Red', '40.90'],
    ]);
  });

  test('stands in only if it is the same sort of colour', () => {
    const desk = [pot('Charcoal', '#33312D'), pot('Bone', '#DBD1B2')];
    expect(closestOwned(pot('Black', '#000000'), desk, 2).map(canStandIn)).toEqual([true, false]);
  });

  test('is another paint that is owned, has a colour and has the same finish', () => {
    const desk = [
      blue,
      pot('Wanted', '#0D407F', { owned: false }),
      pot('Unknown', null),
      pot('Blue Wash', '#0D407F'),
      pot('Blue Steel', '#0D407F'),
      pot('One coat', '#0D407F', { range: 'Contrast' }),
      pot('Sparkle', '#0D407F', { finish: 'metallic' }),
      pot('Flat Gold', '#9A1115', { finish: 'opaque' }),
    ];
    const closestTo = (paint) => closestOwned(paint, desk, 9).map((match) => match.paint.name);
    expect(closestTo(blue)).toEqual(['Flat Gold']);
    expect(closestTo(pot('Silver', '#CCCCCC'))).toEqual(['Blue Steel', 'Sparkle']);
    expect(closestTo(pot('Mystery', null))).toEqual([]);
  });

  test("equivalents pass over the paint's own brand, and nearer speed paints, metallics and primers", () => {
    const [macragge] = findInLibrary(library, 'macragge blue');
    expect(scored(equivalentsOf(macragge, library.paints)).slice(0, 4)).toEqual([
      ['green-stuff-world-acrylic-colors-marine-blue', '0.97'],
      ['vallejo-model-color-royal-blue-70-809', '1.60'],
      ['foundry-foundry-paint-system-british-royal-blue-light-74c', '2.49'],
      ['army-painter-d-d-underdark-set-lich-blue', '2.55'],
    ]);
  });
});

test('the library finds a paint by a mistyped name or by its code, and every range has its own id', () => {
  expect(findInLibrary(library, 'abadon black')[0].id).toBe('citadel-base-abaddon-black');
  expect(findInLibrary(library, '70.950')[0].id).toBe('vallejo-model-color-black-70-950');
  expect(new Set(library.ranges.map(({ id }) => id)).size).toBe(library.ranges.length);
});

test('paints sort by name, by range and by hue', () => {
  const base = { brand: 'Citadel', range: 'Base' };
  const desk = [
    pot('Sky', '#7EC0EE'),
    pot('ash', '#808284'),
    pot('Navy', '#0D407F', base),
    pot('Mix', null),
    pot('Gore', '#9A1115', base),
  ];
  const arranged = (order) =>
    arrangePaints(desk, order).map(({ title, items }) => [title, items.map(({ name }) => name).join()]);
  expect(arranged('name')).toEqual([[undefined, 'ash,Gore,Mix,Navy,Sky']]);
  expect(arranged('range')).toEqual([
    ['Citadel · Base', 'Gore,Navy'],
    ['No range', 'ash,Mix,Sky'],
  ]);
  expect(arranged('hue')).toEqual([
    ['Reds', 'Gore'],
    ['Blues', 'Navy,Sky'],
    ['Blacks, greys and whites', 'ash'],
    ['No colour', 'Mix'],
  ]);
});

test.each([
  [' 7b1e24 ', '#7B1E24'],
  ['#7B1E24', '#7B1E24'],
  ['', null],
  ['red', undefined],
])('the form reads the colour "%s" as %s', (colourHex, read) => {
  const typed = { ...pot('Mix', colourHex), standing: 'owned' };
  expect(paintFormSchema.safeParse(typed).data?.colourHex).toBe(read);
});
