import { describe, expect, test } from 'vitest';

import type { Currency } from '@contract/vocabulary';

import { contentsOf } from './box-contents';
import { boxPrice } from './box-price';
import { cataloguePart } from './catalogue';
import { describeListPrice, listPriceOf, type PricedUnit } from './list-price';
import { ownedUnitFields } from './unit-fields';

const catalogue = await cataloguePart.load();
const WARRIORS = 'p.necrons.necron-warriors';

function priceOf(catalogUnitId: string | null, unit: Partial<PricedUnit>, currency: Currency = 'USD') {
  return listPriceOf(
    { catalogUnitId, boxId: null, quantity: 1, models: 1, listPrice: null, currency: 'USD', ...unit },
    catalogue,
    currency,
  );
}

function pricesFromBox(boxId: string) {
  return contentsOf(catalogue.box(boxId)!, catalogue).map(({ unit, models }) => {
    const fields = ownedUnitFields(unit, models);
    return { ...priceOf(unit.id, { ...fields, boxId })!, quantity: fields.quantity };
  });
}

describe('the list price of a unit', () => {
  test('the units of one kit share its price by points', () => {
    // $77 over 70 and 80 points.
    expect(pricesFromBox('p.box.kill-team-hierotek-circle')).toMatchObject([
      { minor: 3593, basis: 'own-kit', estimate: false },
      { minor: 4107, basis: 'own-kit', estimate: false },
    ]);
  });

  test('they share it by models when a line has no points', () => {
    expect(pricesFromBox('s.box.freeguild-command-corps').map(({ minor }) => minor)).toEqual([
      3000, 2000, 1000,
    ]);
  });

  test('every kit is worth its price, to within the rounding of each copy', () => {
    const wrong = catalogue.boxes.filter(({ id, kind, listPriceUSD }) => {
      if (kind !== 'kit' || listPriceUSD === null) return false;
      const prices = pricesFromBox(id);
      const total = prices.reduce((sum, { minor, quantity }) => sum + minor * quantity, 0);
      const rounding = prices.reduce((sum, { quantity }) => sum + Math.floor(quantity / 2), 0);
      return Math.abs(total - Math.round(listPriceUSD * 100)) > rounding;
    });
    expect(wrong).toEqual([]);
  });

  test('any other unit takes its share of the nearest kit, scaled by models', () => {
    // The $53 kit holds 80 points of Warriors and 40 of Scarabs.
    const fromPatrol = priceOf(WARRIORS, { models: 10, boxId: 'p.box.combat-patrol-necrons-2023' })!;
    expect(fromPatrol).toMatchObject({ minor: 3533, basis: 'kit' });
    expect(describeListPrice(fromPatrol)).toBe('Share of the kit Necron Warriors');
    expect(priceOf(WARRIORS, { models: 20 })?.minor).toBe(7066);
    expect(priceOf(WARRIORS, { models: 20, quantity: 2 })?.minor).toBe(3533);
    expect(priceOf('p.death-guard.plague-marines', { models: 5 })).toMatchObject({
      minor: 4286,
      box: { id: 'p.box.plague-marines' },
    });
  });

  test("a unit's own kit comes before a newer, dearer one of the same size", () => {
    expect(priceOf('p.astra-militarum.cadian-shock-troops', { models: 10 })).toMatchObject({
      minor: 5300,
      box: { id: 'p.box.cadian-shock-troops' },
    });
  });

  test('alternative builds count', () => {
    expect(priceOf('p.necrons.deathmarks', { models: 10 })).toMatchObject({
      minor: 9600,
      box: { id: 'p.box.immortals' },
    });
  });

  test('with no kit it takes its share of a set', () => {
    // Two squads are 170 of the $170 set's 360 points.
    expect(priceOf('p.imperial-agents.vigilant-squad', { models: 11 })).toMatchObject({
      minor: 4014,
      basis: 'set',
    });
  });

  test("it uses the publisher's price in the user's currency, and marks a conversion", () => {
    expect(priceOf(WARRIORS, { models: 10 }, 'GBP')).toMatchObject({ minor: 2167, estimate: false });
    expect(priceOf(WARRIORS, { models: 10 }, 'JPY')).toMatchObject({ minor: 5564, estimate: true });
  });

  test("the owner's figure wins, even zero, and an unknown price is not zero", () => {
    expect(priceOf(WARRIORS, { listPrice: 0 })).toMatchObject({ minor: 0, basis: 'owner' });
    expect(priceOf(null, { listPrice: 100 }, 'JPY')).toMatchObject({ minor: 15_748, estimate: true });
    expect(priceOf(null, {})).toBeNull();
    expect(priceOf('p.from.a-newer-catalogue', {})).toBeNull();
  });
});

test.each([
  ['p.box.combat-patrol-necrons-2023', 'EUR', { minor: 13_500, estimate: false }],
  // A £26 kit: others of its band cost $42, where the market rate would give $34.42.
  ['s.box.magmic-invocations', 'GBP', { minor: 2600, estimate: false }],
  ['s.box.magmic-invocations', 'USD', { minor: 4200, estimate: true }],
  ['s.box.magmic-invocations', 'EUR', { minor: 3697, estimate: true }],
  // £160 is in no band.
  ['p.box.battleforce-astra-militarum-platoon', 'USD', { minor: 21_181, estimate: true }],
  ['p.box.warhammer-40000-leviathan', 'USD', null],
] as const)('%s in %s costs %o', (id, currency, price) => {
  expect(boxPrice(catalogue.box(id)!, currency)).toEqual(price);
});
