import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { countModels } from '@contract/records/unit-progress';
import { STAGES } from '@contract/vocabulary';

import { cataloguePart } from '@/lib/catalogue/catalogue';

import { line, owned } from '../../../test/support/armies';
import { conversionsFor } from './conversions';
import { gapOf } from './gap';
import { describeFinished } from './labels';
import { musterOf } from './muster';

describe('completion', () => {
  it('is finished models over all models, rounded', () => {
    expect(musterOf([line('a', 4)], [owned('a', { finished: 1, primed: 3 })]).completion).toBe(25);
    const nearly = musterOf([line('a', 250)], [owned('a', { finished: 249, built: 1 })]);
    expect([nearly.completion, describeFinished(nearly)]).toEqual([100, '249/250']);
    expect(musterOf([], []).completion).toBe(0);
  });

  it('counts what is not owned as unfinished, and uses no model twice', () => {
    const muster = musterOf([line('a', 5), line('a', 5)], [owned('a', { finished: 5 })]);
    expect(muster).toMatchObject({ completion: 50, missing: 5 });
  });

  it('fills a line from its own unit before other lines take the best models', () => {
    const [grey, painted] = [owned('a', { unbuilt: 5 }), owned('a', { finished: 5 })];
    expect(musterOf([line('a', 5)], [grey, painted]).completion).toBe(100);
    expect(musterOf([line('a', 5, { ownedUnitId: grey.id })], [grey, painted]).completion).toBe(0);
    const { lines } = musterOf([line('a', 5), line('a', 5, { ownedUnitId: painted.id })], [grey, painted]);
    expect(lines.map(({ stages }) => stages.finished)).toEqual([0, 5]);
  });

  it('falls back on other copies when its unit was deleted or built as something else', () => {
    const switched = owned('b', { finished: 5 });
    const lines = [line('a', 5, { ownedUnitId: switched.id }), line('a', 5, { ownedUnitId: 'gone' })];
    expect(musterOf(lines, [switched, owned('a', { built: 7 })])).toMatchObject({
      completion: 0,
      missing: 3,
    });
  });

  it("follows one of the owner's own units when it is linked to the catalogue", () => {
    const linked = owned('a', { finished: 1 });
    const { lines } = musterOf([line(null, 1, { name: 'Kitbash', ownedUnitId: linked.id })], [linked]);
    expect(lines).toMatchObject([{ catalogUnitId: 'a', name: 'a', missing: 0 }]);
  });
});

describe('the gap', () => {
  it('is needed minus owned, floored at 0, and a wish is not owned', () => {
    const units = [
      owned('a', { unbuilt: 5 }),
      owned('a', { unbuilt: 5 }, { status: 'wishlist' }),
      owned('b', { primed: 9 }, { quantity: 3 }),
    ];
    const gap = gapOf([{ lines: [line('a', 5), line('a', 10), line('b', 3)] }], units);
    expect(gap.toBuy).toMatchObject([
      {
        key: 'a',
        units: { needed: 2, owned: 1, short: 1 },
        models: { needed: 15, owned: 5, short: 10 },
        wishlisted: 5,
      },
    ]);
    expect(gap).toMatchObject({ unitsShort: 1, models: { buy: 10, build: 5, paint: 3 } });
  });

  it('lets one squad of ten cover two of five', () => {
    const gap = gapOf([{ lines: [line('a', 5), line('a', 5)] }], [owned('a', { finished: 10 })]);
    expect(gap).toMatchObject({ toBuy: [], toSplit: [{ units: { short: 1 } }] });
  });

  it('counts models that armies share once', () => {
    const armies = [{ lines: [line('a', 10)] }, { lines: [line('a', 10), line('a', 5), line('b', 1)] }];
    expect(gapOf(armies, [owned('a', { unbuilt: 4, primed: 8 })]).models).toEqual({
      buy: 4,
      build: 4,
      paint: 8,
    });
  });

  it('puts each model of any army in exactly one part, and takes no more than is owned', () => {
    const key = fc.constantFrom('a', 'b', 'c');
    const counts = fc.record({
      unbuilt: fc.integer({ min: 1, max: 5 }),
      primed: fc.nat(5),
      finished: fc.nat(5),
    });
    const wants = fc.array(fc.tuple(key, fc.integer({ min: 1, max: 12 }), fc.nat(8)));
    const property = fc.property(fc.array(fc.tuple(key, counts)), wants, (rows, wanted) => {
      const units = rows.map(([id, stages]) => owned(id, stages));
      const lines = wanted.map(([id, models, from]) =>
        line(id, models, { ownedUnitId: units[from]?.id ?? null }),
      );
      const { models, stages } = musterOf(lines, units);
      const gap = gapOf([{ lines }], units);
      expect(gap.models.buy).toBe(models - countModels(stages));
      expect(gap.models.buy + gap.models.build + gap.models.paint + stages.finished).toBe(models);
      for (const unit of units)
        for (const stage of STAGES)
          expect(gap.used.get(unit.id)?.[stage] ?? 0).toBeLessThanOrEqual(unit.stages[stage]);
    });
    fc.assert(property, { seed: 6 });
  });

  it('finds spare sprues that build a missing unit', async () => {
    const [hive, tyrant] = ['p.tyranids.hive-guard', 'p.tyranids.tyrant-guard'];
    const catalogue = await cataloguePart.load();
    const units = [owned(hive, { unbuilt: 3 }), owned(hive, { built: 3 })];
    const convert = (hiveGuard: number) =>
      conversionsFor(gapOf([{ lines: [line(tyrant, 3), line(hive, hiveGuard)] }], units), units, catalogue);
    expect(convert(3)).toMatchObject([{ kit: units[0], into: { id: tyrant }, models: 3 }]);
    expect(convert(6)).toEqual([]);
  });
});
