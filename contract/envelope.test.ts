import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isDeleted, mergeEnvelopes, nextStamp } from './envelope';
import { readRecord, writeFields } from './records/codec';
import { NO_MODELS } from './records/unit-progress';

const stamp = fc.integer({ min: 1, max: 4 });
const envelope = fc.record(
  {
    type: fc.constant('any'),
    id: fc.constant('1'),
    cells: fc.dictionary(
      fc.constantFrom('a', 'b', 'c'),
      fc.tuple(stamp, fc.constantFrom(1, 'x', null, { p: 1, q: 2 }, { q: 1, p: 2 })),
    ),
    deletedAt: stamp,
  },
  { requiredKeys: ['type', 'id', 'cells'] },
);

const warriors = writeFields('ownedUnit', 'u', undefined, { name: 'Necron Warriors', models: 10 }, 100);
const edit = (held, patch, now) => writeFields(held.type, held.id, held, patch, now);
const merged = (a, b) => readRecord(a.type, mergeEnvelopes(a, b));

describe('merging', () => {
  it('gives one result in any order, however often it is repeated', () => {
    fc.assert(
      fc.property(envelope, envelope, envelope, (a, b, c) => {
        const all = mergeEnvelopes(mergeEnvelopes(a, b), c);
        expect(mergeEnvelopes(mergeEnvelopes(c, b), a)).toEqual(all);
        expect(mergeEnvelopes(all, b)).toEqual(all);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('keeps a location from one device and painting from another', () => {
    const painted = edit(warriors, { stages: { ...NO_MODELS, finished: 10 } }, 200);
    expect(merged(painted, edit(warriors, { location: 'Loft' }, 300))).toMatchObject({
      location: 'Loft',
      status: 'finished',
    });
  });

  it('reads extra models as Unbuilt and takes missing ones from the least advanced stage', () => {
    const painted = edit(warriors, { stages: { ...NO_MODELS, primed: 7, finished: 3 } }, 200);
    expect(merged(painted, edit(warriors, { models: 20 }, 300)).stages).toEqual({
      ...NO_MODELS,
      unbuilt: 10,
      primed: 7,
      finished: 3,
    });
    expect(merged(painted, edit(warriors, { models: 5 }, 300)).stages).toEqual({
      ...NO_MODELS,
      primed: 2,
      finished: 3,
    });
  });

  it('merges list items one by one', () => {
    const item = (id, done = false) => ({ id, text: id, done });
    const note = writeFields('note', 'n', undefined, { checklist: [item('dice'), item('tape')] }, 100);
    const phone = edit(note, { checklist: [item('dice', true), item('tape'), item('glue')] }, 200);
    const tablet = edit(note, { checklist: [item('list'), item('dice')] }, 300);
    expect(merged(phone, tablet).checklist).toEqual([item('list'), item('dice', true), item('glue')]);
  });

  it('lets a later edit, but not an earlier one, bring a deleted record back', () => {
    const deleted = { ...warriors, deletedAt: 300 };
    expect(isDeleted(mergeEnvelopes(deleted, edit(warriors, { effort: 5 }, 200)))).toBe(true);
    expect(isDeleted(mergeEnvelopes(deleted, edit(warriors, { effort: 5 }, 400)))).toBe(false);
  });

  it('stamps past a clock that ran ahead', () => {
    expect(nextStamp(edit(warriors, { effort: 5 }, 9_000), 200)).toBe(9_001);
  });

  it('keeps what a newer app added', () => {
    const newer = {
      ...warriors,
      cells: { ...warriors.cells, base: [150, '32 mm'], size: [150, { quantity: 1, models: 10, spares: 2 }] },
    };
    expect(edit(newer, { models: 20 }, 200).cells).toMatchObject({
      base: [150, '32 mm'],
      size: [200, { models: 20, spares: 2 }],
    });
  });

  it('leaves untouched defaults unstamped, so a new device overwrites nothing', () => {
    const old = writeFields('settings', 'settings', undefined, { currency: 'GBP' }, 100);
    const fresh = writeFields('settings', 'settings', undefined, { showLegacyInCatalogue: true }, 200);
    expect(merged(old, fresh)).toMatchObject({ currency: 'GBP', showLegacyInCatalogue: true });
  });
});
