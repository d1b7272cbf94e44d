import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countModels, finishedAt, startingProgress } from '@contract/records/unit-progress';
import { STAGES, type Status, STATUSES } from '@contract/vocabulary';

import { sumBy } from '@/lib/lists/sum-by';

import { afterMove, effectOf, type Move, onwardMove, redated } from './moves';

/** Ten models, after one move a day from 1 March. */
function squad(status: Status, ...moves: Move[]) {
  return moves.reduce(
    (unit, move, day) => ({
      ...unit,
      ...afterMove(unit, move, `2027-03-${String(day + 1).padStart(2, '0')}`),
    }),
    { models: 10, ...startingProgress(status, 10) },
  );
}

test('a half-painted squad has the status of its least advanced model', () => {
  expect(squad('unbuilt', { to: 'finished', count: 3 })).toMatchObject({
    status: 'unbuilt',
    stages: { unbuilt: 7, finished: 3 },
    finishes: [{ date: '2027-03-01', models: 3 }],
  });
});

test('the models nearest behind a stage move first, unless a stage is named', () => {
  const started: Move = { to: 'painting', count: 4 };
  expect(squad('unbuilt', started, { to: 'finished', count: 5 }).stages).toMatchObject({
    unbuilt: 5,
    painting: 0,
  });
  expect(squad('unbuilt', started, { to: 'finished', from: 'unbuilt', count: 5 }).stages).toMatchObject({
    unbuilt: 1,
    painting: 4,
  });
});

test('moving a whole half-painted squad to Primed takes its finished models back', () => {
  expect(effectOf(squad('unbuilt', { to: 'finished', count: 3 }), { to: 'primed' })).toEqual({
    on: 7,
    back: 3,
  });
});

test('finishing a whole squad dates only the models that were not finished', () => {
  const unit = squad('primed', { to: 'finished', count: 3 }, { to: 'finished' });
  expect(unit.finishes).toEqual([
    { date: '2027-03-01', models: 3 },
    { date: '2027-03-02', models: 7 },
  ]);
  expect(finishedAt(unit)).toBe('2027-03-02');
});

test('moving back retracts the newest credit, by date rather than by order of entry', () => {
  const unit = squad('primed', { to: 'finished', count: 3 }, { to: 'finished' });
  const backdated = { ...unit, finishes: redated(unit.finishes, '2027-03-02', null) };
  expect(afterMove(backdated, { to: 'painting', count: 4 }, '2027-04-01').finishes).toEqual([
    { date: null, models: 6 },
  ]);
});

test('a wished-for unit walks to Finished in five steps, and stops there', () => {
  let unit = squad('wishlist');
  for (const stage of STAGES) {
    unit = { ...unit, ...afterMove(unit, onwardMove(unit)!, '2027-03-01') };
    expect(unit).toMatchObject({ status: stage, stages: { [stage]: 10 } });
  }
  expect(onwardMove(unit)).toBeUndefined();
});

test('no run of moves makes or loses a model or a finish', () => {
  const move = fc.record(
    {
      to: fc.constantFrom(...STATUSES),
      from: fc.constantFrom(...STAGES),
      count: fc.integer({ min: 1, max: 12 }),
    },
    { requiredKeys: ['to'] },
  );
  fc.assert(
    fc.property(fc.constantFrom(...STATUSES), fc.array(move, { maxLength: 20 }), (start, moves) => {
      const { status, stages, finishes } = squad(start, ...moves);
      expect(countModels(stages)).toBe(status === 'wishlist' ? 0 : 10);
      expect(Math.min(...Object.values(stages))).toBeGreaterThanOrEqual(0);
      expect(sumBy(finishes, ({ models }) => models)).toBe(stages.finished);
      expect(status).toBe(STAGES.find((stage) => stages[stage] > 0) ?? 'wishlist');
    }),
    { seed: 2 },
  );
});
