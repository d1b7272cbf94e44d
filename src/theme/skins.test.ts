import { blend, wcagContrast } from 'culori';
import { describe, expect, it } from 'vitest';

import { inkOn, skinFor, SKINS, TONES } from './skins';

describe.each(Object.entries(SKINS))('%s', (_, colours) => {
  const grounds = {
    page: colours.page,
    card: colours.card,
    tile: colours.tile,
    'a chosen row': blend([colours.card, colours.wash]),
  };

  it.each(TONES)('keeps %s text readable on every ground, and as a fill', (tone) => {
    for (const [name, ground] of Object.entries(grounds)) {
      expect(wcagContrast(colours[tone], ground), name).toBeGreaterThanOrEqual(4.5);
    }
    expect(wcagContrast(colours.onAccent, colours[tone])).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps every stage visible on a card', () => {
    for (const [stage, colour] of Object.entries(colours.stages)) {
      expect(wcagContrast(colour, colours.card), stage).toBeGreaterThanOrEqual(3);
    }
  });
});

it('follows the device only in system mode, and keeps Voidglass for Hero', () => {
  expect(skinFor('system', true, 'free')).toBe(SKINS.gunmetal);
  expect(skinFor('light', true, 'hero')).toBe(SKINS.bone);
  expect(skinFor('voidglass', false, 'hero')).toBe(SKINS.voidglass);
  expect(skinFor('voidglass', false, 'premium')).toBe(SKINS.gunmetal);
});

it('finds a readable ink for any faction colour', () => {
  const fills = Array.from(
    { length: 16 ** 3 },
    (_, n) => `#${n.toString(16).padStart(3, '0').replace(/./g, '$&$&')}`,
  );
  expect(fills.filter((fill) => wcagContrast(fill, inkOn(fill)) < 4.5)).toEqual([]);
});
