import { describe, expect, it } from 'vitest';

import { monthsIn } from '@/lib/charts/periods';
import { plotOf } from '@/lib/charts/plot';
import { countCopies, tallyOf } from '@/lib/collection/tally';
import { filterOf, filterUnits, paramsOf } from '@/lib/collection/unit-filter';
import { dayOf } from '@/lib/dates/days';
import { monthsUpTo } from '@/lib/dates/months';

import { seedSample } from '../../../dev/samples';
import { seedUnits } from '../../../dev/samples/units';
import { saved } from '../../../test/support/saved';
import { openWorkspace } from '../../../test/support/workspace';
import { effortTally, modelsByStage, ownedBy, unitsByStatus } from './breakdowns';
import { backlogAtEndOf, describeMonths, predictBacklog } from './pace';
import { recapOf } from './recap';
import { repairsIn, scopeOf, sessionsIn } from './scope';

function unit(id, models, finishes: [string | null, number][] = [], fields = {}) {
  const finished = finishes.reduce((sum, [, count]) => sum + count, 0);
  return saved('ownedUnit', id, {
    name: id,
    models,
    stages: { unbuilt: models - finished, built: 0, primed: 0, painting: 0, finished },
    finishes: finishes.map(([date, count]) => ({ date, models: count })),
    ...fields,
  });
}

const units = [
  unit(
    'warriors',
    40,
    [
      ['2027-01-15', 4],
      ['2027-01-16', 6],
      ['2027-04-15', 6],
    ],
    { acquiredOn: '2026-12-24', effort: 1 },
  ),
  unit('veterans', 10, [[null, 10]], { acquiredOn: '2027-04-02', effort: 5, system: 'secondary' }),
  unit('relic', 9, [['2027-04-01', 3]], { acquiredOn: '2027-03-31', legacy: true }),
  unit('wish', 20, [], { status: 'wishlist', acquiredOn: '2027-04-03' }),
];

describe('the predictor', () => {
  it('divides the backlog by the pace of three months, without the wishlist or undated finishes', () => {
    expect(predictBacklog(units, '2027-04-15')).toEqual({
      unfinished: 30,
      perMonth: 5,
      months: 6,
      day: '2027-10-15',
    });
    expect(predictBacklog(scopeOf(units, false).units, '2027-04-16')).toEqual({
      unfinished: 24,
      perMonth: 2,
      months: 12,
      day: '2028-04-16',
    });
  });

  it('has not enough data once the last finish is three months old', () => {
    expect(predictBacklog(units, '2027-07-14').months).toBe(15);
    expect(predictBacklog(units, '2027-07-15')).toEqual({
      unfinished: 30,
      perMonth: 0,
      months: null,
      day: null,
    });
    expect(predictBacklog([], '2027-07-15').months).toBeNull();
  });

  it("follows the user's own day at a month's end", () => {
    const paceIn = (zone) => predictBacklog(units, dayOf('2027-06-30T20:00Z', zone)).perMonth;
    expect([paceIn('America/Los_Angeles'), paceIn('Asia/Tokyo')]).toEqual([3, 2]);
  });

  it('counts exactly March to May on 31 May', () => {
    const squad = unit('squad', 20, [
      ['2027-02-28', 5],
      ['2027-03-01', 3],
    ]);
    expect(predictBacklog([squad], '2027-05-31').perMonth).toBe(1);
  });

  it('names no day that is over a century away', () => {
    expect(predictBacklog([unit('horde', 9_999, [['2027-04-01', 3]])], '2027-04-15')).toMatchObject({
      months: 9_996,
      day: null,
    });
    expect([0.4, 1, 4.46, 1234.5].map(describeMonths)).toEqual([
      'Under a month',
      '1 month',
      '4.5 months',
      '1,235 months',
    ]);
  });
});

it('traces the backlog month by month, and never below zero', () => {
  const months = monthsUpTo('2027-04', 6);
  expect(backlogAtEndOf(units, months)).toEqual([0, 40, 30, 30, 39, 30]);
  const backdated = unit('old', 5, [['2026-12-01', 4]], { acquiredOn: '2027-03-01' });
  expect(backlogAtEndOf([backdated, unit('undated', 2)], months)).toEqual([2, 2, 2, 2, 3, 3]);
});

it('weights each model by its effort', () => {
  expect(effortTally(units)).toMatchObject({ models: 117, stages: { finished: 75, unbuilt: 42 } });
});

it('leaves out the hours and repairs of units that are not counted', () => {
  const sessions = [
    { id: 'on-relic', unitId: 'relic', projectId: null },
    { id: 'on-veterans', unitId: 'veterans', projectId: null },
    { id: 'on-batch', unitId: null, projectId: 'batch' },
    { id: 'on-deleted', unitId: 'gone', projectId: null },
  ];
  const counted = (scope) =>
    sessionsIn(scope, sessions, { units, projects: [{ id: 'batch', unitIds: ['relic', 'warriors'] }] }).map(
      ({ id }) => id,
    );
  expect(counted(scopeOf(units, false))).toEqual(['on-veterans', 'on-batch', 'on-deleted']);
  expect(counted(scopeOf(units, true, 'primary'))).toEqual(['on-relic', 'on-batch']);
  expect(repairsIn(scopeOf(units, false), [{ unitId: 'relic' }, { unitId: 'warriors' }])).toEqual([
    { unitId: 'warriors' },
  ]);
});

it('recaps one month', () => {
  const recap = recapOf(
    units,
    new Map([
      ['2027-03-31', 60],
      ['2027-04-15', 45],
      ['2027-04-30', 30],
    ]),
    '2027-04',
    '2027-04',
  );
  expect(recap).toMatchObject({
    finished: 9,
    bought: 10,
    minutes: 75,
    activeDays: 3,
    honours: [
      { name: 'warriors', models: 6 },
      { name: 'relic', models: 3 },
    ],
  });
  expect(recap.days).toHaveLength(30);
});

it("shows on a past month's recap the collection as it stood then", () => {
  const stood = (month) => {
    const { models, stages } = recapOf(units, new Map(), month, '2027-04').collection;
    return `${stages.finished} of ${models}`;
  };
  expect(['2026-11', '2026-12', '2027-03', '2027-04'].map(stood)).toEqual([
    '0 of 0',
    '0 of 40',
    '10 of 49',
    '29 of 59',
  ]);
});

it("gives every segment a link that lists exactly that segment's units", async () => {
  const { store } = await openWorkspace();
  await seedSample(store, 200, 1, [seedUnits]);
  const all = store.records.all('ownedUnit').map((row, index) => ({ ...row, legacy: index % 7 === 0 }));
  const listed = (filter) => filterUnits(all, filterOf(paramsOf(filter)));
  for (const scope of [scopeOf(all, true), scopeOf(all, false), scopeOf(all, false, 'secondary')]) {
    for (const { status, count, filter } of modelsByStage(scope))
      expect(tallyOf(listed(filter)).stages[status]).toBe(count);
    for (const { count, filter } of unitsByStatus(scope)) expect(countCopies(listed(filter))).toBe(count);
    for (const grouping of ['system', 'faction', 'role', 'effort'] as const)
      for (const { tally, filter } of ownedBy(scope, grouping))
        expect(tallyOf(listed(filter))).toEqual(tally);
  }
});

it('labels the axes of an empty chart, one point and five years', () => {
  const axes = (recorded, values) => {
    const { ticks, monthTicks } = plotOf(monthsIn(60, '2027-04', recorded), values, 310, String);
    return [
      ticks.map(({ label }) => label).join(),
      monthTicks.map(({ name, year }) => `${name}${year ?? ''}`).join(),
    ];
  };
  expect(axes([], [])).toEqual(['0,1,2,3,4', 'Nov2026,Dec,Jan2027,Feb,Mar,Apr']);
  expect(axes(['2027-04'], [1])).toEqual(axes([], []));
  expect(axes(['1999-01'], [-18, 37])).toEqual(['20,0,20,40', 'Jan2023,Jan2024,Jan2025,Jan2026,Jan2027']);
  expect(plotOf(monthsUpTo('2027-01', 60), [1], 310, String).monthTicks.at(-1).year).toBe('2027');
});

it('gives large labels a wider margin, and leaves out those that would touch', () => {
  const [usual, large] = [1, 2].map((scale) => plotOf(monthsUpTo('2027-04', 6), [480], 310, String, scale));
  expect([usual.left, large.left]).toEqual([33, 54]);
  expect(usual.monthTicks).toHaveLength(6);
  expect(large.ticks.map(({ value }) => value)).toEqual([0, 200, 400]);
  expect(large.monthTicks.map(({ name }) => name)).toEqual(['Nov', 'Jan', 'Mar']);
});
