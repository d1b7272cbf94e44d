import { describe, expect, test } from 'vitest';

import type { Patch } from '@contract/records/codec';
import { NO_MODELS } from '@contract/records/unit-progress';

import { saved } from '../../../test/support/saved';
import { WARRIORS } from '../../../test/support/workspace';
import { bySubFactionAndRole } from './grouping';
import { locationsInUse, suggestLocations } from './locations';
import { counterFigure, roleCounters } from './role-counters';
import { sortUnits } from './sorting';
import { percentFinished, tallyFacts, tallyOf } from './tally';
import { filterOf, filterUnits, paramsOf, type UnitFilter } from './unit-filter';

const unit = (id: string, fields: Patch<'ownedUnit'>) =>
  saved('ownedUnit', id, { ...WARRIORS, name: id, ...fields });
const ids = (units: readonly { id: string }[]) => units.map(({ id }) => id).join(' ');

const UNITS = [
  unit('warriors', {
    quantity: 2,
    models: 20,
    stages: { ...NO_MODELS, primed: 17, finished: 3 },
    finishes: [{ date: '2027-02-28', models: 3 }],
    acquiredOn: '2026-12-24',
    location: 'Shelf & case #1',
  }),
  unit('Overlord', {
    role: 'character',
    models: 1,
    stages: { ...NO_MODELS, finished: 1 },
    legacy: true,
    effort: 5,
    tags: ['kitbashed'],
    location: 'Étagère',
  }),
  unit('immortals', { status: 'wishlist', acquiredOn: '2026-12-01' }),
];

describe('a filter', () => {
  test.each<[UnitFilter, string]>([
    [{}, 'warriors Overlord immortals'],
    [{ system: 'secondary' }, ''],
    [{ faction: 'necrons', role: 'battleline' }, 'warriors immortals'],
    [{ status: 'finished' }, 'Overlord'],
    [{ stage: 'finished' }, 'warriors Overlord'],
    [{ stage: 'finished', withoutLegacy: true }, 'warriors'],
    [{ tag: 'kitbashed', effort: 5 }, 'Overlord'],
    [{ location: 'Shelf & case #1' }, 'warriors'],
    [{ finishedIn: '2027-02' }, 'warriors'],
    [{ acquiredIn: '2026-12' }, 'warriors'],
    [{ needsRepair: true }, 'Overlord'],
    [{ owned: true, needsRepair: false }, 'warriors Overlord'],
    [{ backlog: true }, 'warriors'],
  ])('%j finds "%s", also by way of an address', (filter, expected) => {
    const address = new URLSearchParams(paramsOf(filter)).toString();
    const reread = filterOf(Object.fromEntries(new URLSearchParams(address)));
    for (const same of [filter, reread])
      expect(ids(filterUnits(UNITS, same, new Set(['Overlord'])))).toBe(expected);
  });

  test('ignores nonsense in an address', () => {
    expect(
      filterOf({
        effort: '9',
        stage: 'melted',
        finishedIn: '2027-13',
        tag: ['a', 'b'],
        faction: '',
        other: '1',
        role: 'hero',
      }),
    ).toEqual({ role: 'hero' });
  });
});

test('role counters count owned copies against the default or the chosen target', () => {
  const figures = (...args: Parameters<typeof roleCounters>) =>
    Object.fromEntries(roleCounters(...args).map((counter) => [counter.role, counterFigure(counter)]));
  expect(figures('necrons', UNITS, [])).toMatchObject({ character: '1/2', battleline: '2/3', infantry: '0' });
  expect(figures('necrons', UNITS, [{ factionId: 'necrons', role: 'battleline', target: 0 }])).toMatchObject({
    character: '1/2',
    battleline: '2',
  });
  expect(figures('necrons', UNITS)).toMatchObject({ character: '1', battleline: '2' });
  expect(figures('skaven', [], [])).toMatchObject({ hero: '0/2', infantry: '0/3' });
  expect(figures('sons-of-behemat', [], [])).not.toHaveProperty('infantry');
});

test('a tally keeps the wishlist apart, and says 100% only when everything is finished', () => {
  expect(tallyFacts(tallyOf(UNITS))).toBe('3 units · 21 models · 1 wishlisted');
  const percent = (finished: number) => percentFinished({ models: 250, stages: { ...NO_MODELS, finished } });
  expect([0, 1, 125, 249, 250].map(percent)).toEqual([0, 1, 50, 99, 100]);
});

test('units group by sub-faction, then role, then name', () => {
  const groups = bySubFactionAndRole([
    unit('angels', { subFactionId: 'blood-angels', role: 'character' }),
    ...UNITS,
  ]);
  expect(groups.map(({ subFactionId, role, units }) => [subFactionId, role, ids(units)])).toEqual([
    [null, 'character', 'Overlord'],
    [null, 'battleline', 'immortals warriors'],
    ['blood-angels', 'character', 'angels'],
  ]);
});

test('locations sort and are suggested without regard to case or accents', () => {
  expect(ids(sortUnits(UNITS, { key: 'location' }))).toBe('Overlord warriors immortals');
  expect(suggestLocations(locationsInUse(UNITS), 'eta')).toEqual(['Étagère']);
  expect(suggestLocations(locationsInUse(UNITS), 'Étagère')).toEqual(['Shelf & case #1']);
});
