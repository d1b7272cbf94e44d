import { beforeAll, describe, expect, it } from 'vitest';

import type { ArmyLine } from '@contract/records/army.schema';

import type { RegimentOption } from '@/data/types';
import { pageOf } from '@/lib/pdf/document';

import { line } from '../../../test/support/armies';
import { mayTake, seatFollowers } from './followers';
import { type ArmyRules, armyRulesPart } from './rules';
import { type ArmyList, sheetOf } from './sheet';
import { tournamentList } from './tournament-list';

let rules: ArmyRules;
beforeAll(async () => void (rules = await armyRulesPart.load()));

const unitNamed = (name: string) =>
  rules.units.find((unit) => unit.system === 'secondary' && unit.name === name)!;

function loose(name: string, fields: Partial<ArmyLine> = {}) {
  return line(unitNamed(name).id, unitNamed(name).minModels, { name, ...fields });
}

let regiments = 0;
function regiment(place: 'general' | 'leader' | 'follower' | 'renown', ...names: string[]) {
  const id = `regiment-${++regiments}`;
  return names.map((name, at) =>
    loose(name, { regiment: { id, place: at === 0 || place === 'renown' ? place : 'follower' } }),
  );
}

function sheet(lines: ArmyLine[], fields: Partial<ArmyList> = {}) {
  return sheetOf(
    {
      name: 'Test',
      system: 'secondary',
      factionId: null,
      pointsLimit: null,
      extraPoints: 0,
      freeAuxiliaries: false,
      lines,
      ...fields,
    },
    [],
    rules,
  );
}

const LORD = 'Lord-Vigilant on Gryph-stalker';
const liberators = (count: number) => Array<string>(count).fill('Liberators');
const general = (...followers: string[]) => regiment('general', LORD, ...followers);

describe('points', () => {
  it('charges the larger size between two, and keeps the points that a line was given', () => {
    const unit = rules.unit('p.necrons.necron-warriors')!;
    const [small, large] = unit.sizes;
    const { entries } = sheet(
      [line(unit.id, 10), line(unit.id, 11), line(unit.id, 10, { points: 7 }), line(null, 1)],
      { system: 'primary' },
    );
    expect(entries.map(({ cost }) => cost)).toEqual([small.points, large.points, 7, null]);
  });

  it('charges the repeat price from the stated copy, counting imported copies too', () => {
    const { id, minModels, points, repeat } = rules.units.find((unit) => unit.repeat?.from === 3)!;
    const lines = [
      line(id, minModels, { points: 1 }),
      line(id, minModels),
      line(id, minModels),
      line(id, minModels),
    ];
    const dearer = repeat!.sizes[0].points;
    expect(dearer).not.toBe(points);
    expect(sheet(lines, { system: 'primary' }).entries.map(({ cost }) => cost)).toEqual([
      1,
      points,
      dearer,
      dearer,
    ]);
  });

  it('doubles a reinforced unit, and adds 20, 40 and 60 for auxiliaries but not for terrain or a hired regiment', () => {
    const { groups } = sheet([
      ...liberators(3).map((name) => loose(name)),
      loose('Liberators', { reinforced: true }),
      loose('Stormreach Portal'),
      ...regiment('renown', 'Gotrek Gurnisson'),
    ]);
    expect(groups.map(({ kind, surcharge }) => [kind, surcharge])).toEqual([
      ['renown', 0],
      ['auxiliaries', 120],
      ['scenery', 0],
    ]);
    expect(groups[1].points).toBe(5 * unitNamed('Liberators').points + 120);
  });
});

describe('validation', () => {
  const CORPS = ['Adjutants', 'Auxiliaries', 'Whisperblade'].map((name) => `Freeguild Command Corps ${name}`);
  const MARSHAL = 'Freeguild Marshal and Relic Envoy';
  const steelhelms = Array<string>(3).fill('Freeguild Steelhelms');

  it.each<[string, () => ArmyLine[]]>([
    ['an empty army', () => []],
    [
      'four followers for the general and three for a leader',
      () => [...general(...liberators(4)), ...regiment('leader', LORD, ...liberators(3))],
    ],
    ['a Command Corps in one slot', () => regiment('general', MARSHAL, ...CORPS, ...steelhelms)],
    ['a leader with her companion', () => regiment('general', 'Morathi-Khaine', 'The Shadow Queen')],
    [
      'a hired Warmaster who is not the general',
      () => [...general(), ...regiment('renown', 'Morathi-Khaine', 'Clanrats')],
    ],
  ])('accepts %s', (_, lines) => expect(sheet(lines()).problems).toEqual([]));

  it.each<[string, () => ArmyLine[]]>([
    ['at least one regiment', () => [loose('Liberators')]],
    [
      'at most 5 regiments. This one has 6',
      () => [...general(), ...liberators(5).flatMap(() => regiment('leader', LORD))],
    ],
    ['No general', () => regiment('leader', LORD)],
    ['only one general', () => [...general(), ...general()]],
    ['Missing leader', () => [...general(), ...regiment('follower', 'Liberators')]],
    [
      'only one leader',
      () => [
        ...general(),
        ...[LORD, LORD].map((name) => loose(name, { regiment: { id: 'merged', place: 'leader' } })),
      ],
    ],
    ['Only a hero can lead', () => regiment('general', 'Liberators')],
    ['5 units besides the leader, and at most 4', () => general(...liberators(5))],
    [
      '4 units besides the leader, and at most 3',
      () => [...general(), ...regiment('leader', LORD, ...liberators(4))],
    ],
    [
      'a Warmaster must be the general',
      () => [...general(), ...regiment('leader', 'Morathi-Khaine', 'The Shadow Queen')],
    ],
    ['cannot take this unit', () => general('Clanrats')],
    ['can take only 1 Stormcast Exemplar', () => general('Knight-Questor', 'Knight-Questor')],
    ['must take The Shadow Queen', () => regiment('general', 'Morathi-Khaine')],
    ['joins only the regiment of Neave Blacktalon', () => general("Neave's Companions")],
    ['cannot be an auxiliary', () => [...general(), loose('Neave Blacktalon')]],
    ['cannot be reinforced', () => [...general(), loose('Knight-Questor', { reinforced: true })]],
    ['only once', () => [...regiment('general', 'Gotrek Gurnisson'), loose('Gotrek Gurnisson')]],
    ['at most one faction terrain', () => [...general(), loose('Stormreach Portal'), loose('Gnawhole')]],
    ['needs the Freeguild Command Corps Adjutants', () => regiment('general', MARSHAL, CORPS[2])],
  ])('says "%s", and nothing else', (words, lines) => {
    expect(sheet(lines()).problems.map(({ message }) => message)).toEqual([expect.stringContaining(words)]);
  });

  it('holds the total to the limit, and a unit of the second system to half of it', () => {
    const priced = (...points: number[]) =>
      general('Liberators').map((held, at) => ({ ...held, points: points[at] }));
    expect(sheet(priced(500, 500), { pointsLimit: 1000 }).problems).toEqual([]);
    const over = priced(500, 501);
    expect(sheet(over, { pointsLimit: 1000 }).problems).toEqual([
      { at: null, message: '1 point over the limit of 1,000.' },
      { at: over[1].id, message: 'No unit may cost more than half of the points limit.' },
    ]);
    expect(sheet(over, { pointsLimit: 1000, system: 'primary' }).problems).toHaveLength(1);
  });
});

describe('what a leader may take', () => {
  it('leaves out other factions and an option that is used up', () => {
    const takes = (lines: ArmyLine[]) =>
      ['Liberators', 'Knight-Questor', 'Clanrats', 'Stormreach Portal']
        .map(unitNamed)
        .map(mayTake(sheet(lines).groups[0], rules));
    expect(takes(general())).toEqual([true, true, false, false]);
    expect(takes(general('Knight-Questor'))).toEqual([true, false, false, false]);
  });

  it('moves a unit to its other option to seat the next', () => {
    const [either, only] = ['Liberators', 'Clanrats'].map(unitNamed);
    const option = (...unitIds: string[]): RegimentOption => ({
      leaderId: '',
      label: '',
      min: 0,
      max: 1,
      keywords: [],
      excludedKeywords: [],
      unitIds,
    });
    expect(seatFollowers([either, only, either], [option(either.id, only.id), option(either.id)])).toEqual([
      true,
      true,
      false,
    ]);
  });
});

it('prints names as text wherever the tournament list has them', () => {
  const name = '<img src=x onerror=alert(1)>';
  const lines = [line(null, 1, { name, points: 900 })];
  const page = pageOf(
    tournamentList(sheet(lines, { name: `</title>${name}`, pointsLimit: 1000 }), '2027-01-09'),
  );
  expect(page).not.toContain('<img');
  expect(page.split('&lt;img src=x onerror=alert(1)&gt;')).toHaveLength(5);
});
