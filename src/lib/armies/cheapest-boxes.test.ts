import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { type Catalogue, cataloguePart } from '@/lib/catalogue/catalogue';
import { sumBy } from '@/lib/lists/sum-by';

import { line } from '../../../test/support/armies';
import { cheapestBoxes } from './cheapest-boxes';
import { type Bought, cheapestCover, costOf, type Offer } from './cover';
import { gapOf } from './gap';
import { describeItems } from './labels';

const UNITS = ['a', 'b', 'c', 'd'];

/** Tries every box, built in every way, as the next one to buy. */
function bruteForce(offers: Offer[], needs: number[], known = new Map<string, number>()): number {
  if (needs.every((need) => need === 0)) return 0;
  if (known.has(String(needs))) return known.get(String(needs))!;
  const costs = offers.flatMap(({ cost, lines }) =>
    lines
      .reduce(
        (ways, { models, builds }) =>
          ways.flatMap((left) =>
            builds.map((id) =>
              left.map((need, at) => (UNITS[at] === id ? Math.max(0, need - models) : need)),
            ),
          ),
        [needs],
      )
      .filter((left) => String(left) !== String(needs))
      .map((left) => cost + bruteForce(offers, left, known)),
  );
  known.set(String(needs), Math.min(...costs));
  return Math.min(...costs);
}

function modelsOf(bought: Bought<Offer>[], unitId: string) {
  return sumBy(
    bought.flatMap(({ offer, builds }) =>
      offer.lines.filter((sprue, at) => builds[at] === unitId && sprue.builds.includes(unitId)),
    ),
    ({ models }) => models,
  );
}

describe('the cheapest cover', () => {
  const sprue = fc.record({
    models: fc.integer({ min: 1, max: 5 }),
    builds: fc.subarray(UNITS, { minLength: 1, maxLength: 3 }),
  });
  const offer = fc.record({
    cost: fc.integer({ min: 20, max: 170 }),
    lines: fc.array(sprue, { minLength: 1, maxLength: 3 }),
  });
  const cases = fc
    .tuple(
      fc.array(offer, { minLength: 1, maxLength: 6 }),
      fc.array(fc.nat(7), { minLength: 4, maxLength: 4 }),
    )
    .map(([offers, asked]) => {
      const sold = offers.flatMap(({ lines }) => lines.flatMap(({ builds }) => builds));
      const needs = asked.map((need, at) => (sold.includes(UNITS[at]) ? need : 0));
      return {
        offers,
        needs,
        wanted: new Map(UNITS.map((id, at) => [id, needs[at]] as const).filter(([, need]) => need > 0)),
      };
    });

  it('costs what brute force finds, and gives every wanted model', () => {
    const property = fc.property(cases, ({ offers, needs, wanted }) => {
      const { bought, exact } = cheapestCover(offers, wanted, Infinity);
      expect([costOf(bought), exact]).toEqual([bruteForce(offers, needs), true]);
      for (const [id, need] of wanted) expect(modelsOf(bought, id)).toBeGreaterThanOrEqual(need);
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });

  it('still gives every model when it has no time, and claims to be exact only when it is', () => {
    let inexact = 0;
    const property = fc.property(cases, ({ offers, wanted }) => {
      const { bought, exact } = cheapestCover(offers, wanted, 0);
      for (const [id, need] of wanted) expect(modelsOf(bought, id)).toBeGreaterThanOrEqual(need);
      if (exact) expect(costOf(bought)).toBe(costOf(cheapestCover(offers, wanted, Infinity).bought));
      else inexact++;
    });
    fc.assert(property, { seed: 5, numRuns: 200 });
    expect(inexact).toBeGreaterThan(0);
  });
});

describe('cheapest boxes in the catalogue', () => {
  let catalogue: Catalogue;
  beforeAll(async () => void (catalogue = await cataloguePart.load()));

  function shop(wanted: { unitId: string | null; models: number }[], currency: 'USD' | 'JPY' = 'USD') {
    const lines = wanted.map(({ unitId, models }) => line(unitId, models));
    return cheapestBoxes(gapOf([{ lines }], []).toBuy, catalogue, currency);
  }

  it('buys a kit for its other build, and says what is left over', () => {
    const { orders, total } = shop([{ unitId: 'p.tyranids.tyrant-guard', models: 4 }])!;
    expect(
      orders.map(({ box, copies, covers, leftOver }) => [
        box.id,
        copies.length,
        describeItems(covers),
        describeItems(leftOver),
      ]),
    ).toEqual([['p.box.hive-guard', 2, '4 Tyrant Guard', '2 Tyrant Guard']]);
    expect(total).toEqual({ minor: 200 * catalogue.box('p.box.hive-guard')!.listPriceUSD!, estimate: false });
    expect(shop([{ unitId: 'p.tyranids.tyrant-guard', models: 4 }], 'JPY')?.total.estimate).toBe(true);
  });

  it('never pays more for the contents of a set than the set costs', () => {
    const sets = catalogue.boxes.filter(({ kind, listPriceUSD }) => kind !== 'kit' && listPriceUSD);
    expect(sets.length).toBeGreaterThan(30);
    for (const set of sets)
      expect(shop(set.lines)?.total.minor, set.id).toBeLessThanOrEqual(100 * set.listPriceUSD!);
  });

  it('lists units that no priced box builds', () => {
    const boxless = catalogue.units.find(({ id }) => catalogue.sourcesOf(id).length === 0)!.id;
    expect(
      shop([
        { unitId: boxless, models: 1 },
        { unitId: null, models: 2 },
      ]),
    ).toMatchObject({
      orders: [],
      unpriced: [{ catalogUnitId: boxless }, { catalogUnitId: null }],
    });
  });

  it('closes a gap of every unit there is, and refuses one past its limit', () => {
    const everything = catalogue.units.map(({ id, maxModels }) => ({ unitId: id, models: maxModels }));
    const { orders, unpriced } = shop(everything)!;
    const covered = sumBy(
      orders.flatMap(({ covers }) => covers),
      ({ models }) => models,
    );
    expect(covered + sumBy(unpriced, ({ models }) => models.short)).toBe(
      sumBy(everything, ({ models }) => models),
    );
    expect(shop(everything.map((want) => ({ ...want, models: 9_999 })))).toBeNull();
  });
});
