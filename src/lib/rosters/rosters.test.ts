import { describe, expect, it } from 'vitest';

import { inspect } from '../../../test/support/imports';
import { readRosterText } from './read-roster-text';
import { readRosterTree } from './read-roster-tree';

const lines = (text: string) =>
  readRosterText(text)?.units.map(({ name, models, points }) => [name, models, points]);
const appList = (title: string, body: string) =>
  `${title}\n\nOrks\nStrike Force (2000 points)\nWar Horde\n\n${body}`;
const WARBOSS = 'CHARACTERS\nWarboss (75 points)\n  • 1x Power klaw';

describe('Warhammer 40,000 app text', () => {
  it.each([
    '1995 points',
    '1,995 Points',
    '1.995 Punkte',
    "1'995 Points",
    '1 995 points',
    '1\u00A0995 Points',
    '1\u202F995 Points',
  ])('reads the total "%s"', (total) => {
    expect(readRosterText(appList(`Mob (${total})`, WARBOSS))).toMatchObject({
      name: 'Mob',
      points: 1995,
      pointsLimit: 2000,
      faction: 'Orks',
    });
  });

  it.each([
    [' (75 points)', null],
    ['Two\n\nlines 🦁  (75 points)', 'Two lines 🦁'],
    ['Strike Force (75 points)', 'Strike Force'],
    ['Was (500 points)\nnow less (75 points)', 'Was (500 points) now less'],
    ['Army, Unit (75 points)', 'Army, Unit'],
    ['<Waaagh> (75 points)', '<Waaagh>'],
  ])('takes the title %j for the name, never for a unit', async (title, name) => {
    expect(await inspect(appList(title, WARBOSS))).toMatchObject({
      name,
      points: 75,
      units: [{ name: 'Warboss' }],
    });
  });

  it('finds the chapter and translated headings', () => {
    const text =
      'Liste (80 Punkte)\nSpace Marines\nBlood Angels\nSturm (3 Kontingentspunkte)\nEinsatzverband (2.000 Punkte)\nLINIENTRUPPEN\nIntercessor Squad (80 Punkte)\n• 5x Intercessor\n◦ 5x Bolt rifle';
    expect(readRosterText(text)).toMatchObject({ faction: 'Blood Angels', units: [{ models: 5 }] });
  });

  const layouts = {
    indented:
      'Nobz (105 points)\n• Attached as: Bodyguard\n  • 1x Ammo Runt\n  • 1x Boss Nob\n    • Warlord\n    • 1x Klaw\n      1x Slugga\n  • 4x Nob\n    • 4x Choppa\nTrukk (55 points)\n  • 1x Shoota\n    2x Wheels',
    hollow:
      'Nobz (105 Points)\n  • 1x Ammo Runt\n  • 1x Boss Nob\n     • Warlord\n     ◦ 1x Klaw\n  • 4x Nob\n     ◦ 4x Choppa\nTrukk (55 Points)\n  • 2x Shoota\n  • 2x Wheels',
  };
  it.each(Object.entries(layouts))(
    'counts only bullets with wargear under them (%s), however it was pasted',
    (_, body) => {
      const text = appList('Mob (160 points)', body);
      for (const pasted of [
        text,
        text.replace(/^ +/gm, ''),
        text.replaceAll('\n', '\r\n\r\n'),
        text.replaceAll('•', '*'),
        text.replaceAll(' ', '\u00A0'),
        body,
      ]) {
        expect(lines(pasted)).toEqual([
          ['Nobz', 5, 105],
          ['Trukk', 1, 55],
        ]);
      }
    },
  );

  it('keeps a unit that has a footnote mark or a note after its price', () => {
    const body =
      'CHARACTERS\nWarboss (75 points)*\n• 1x Klaw\n* This Datasheet has a keyword\nTrukk (55 points) - goes first\n• 1x Shoota\nI cut Boyz (85 points) today';
    const text = appList('Mob (130 points) Good luck!', body);
    expect(readRosterText(text)).toMatchObject({ name: 'Mob', points: 130, faction: 'Orks' });
    expect(lines(text)).toEqual([
      ['Warboss', 1, 75],
      ['Trukk', 1, 55],
    ]);
  });

  it('sizes units by their points in a list that was trimmed of its wargear', async () => {
    const { units } = await inspect(appList('Mob (245 points)', 'Warboss (75 points)\nBoyz (170 points)'));
    expect(units.map(({ models }) => models)).toEqual([1, 20]);
  });

  it('counts a unit that the app printed twice once, but keeps a real second copy', () => {
    const body =
      'Attached Units\nAttached Unit 1\nBoyz (80 points)\n• 1x Boy\nBATTLELINE\nBoyz (80 points)\n• 1x Boy';
    expect(lines(appList('Mob (80 points)', body))).toHaveLength(1);
    expect(lines(appList('Mob (160 points)', body))).toHaveLength(2);
  });
});

describe('Age of Sigmar app text', () => {
  const text = [
    'Big 2 990/1000 pts',
    'Orruk Warclans | Ironjawz | Weirdfist',
    'Auxiliary Units: 1',
    'Manifestation Lore - Primal Energy (20 Points)',
    'General’s Regiment',
    'Megaboss (130)',
    '• Trophy - (20) Points',
    'Brutes (320)',
    '* Reinforced',
    '---',
    'Regiment 1',
    'Warchanter (110)',
    'Auxiliary Units',
    'Scourge of Aqshy: Brutes (160)',
    'Regiments of Renown',
    'Hired Trees (250)',
    'Arch-Revenant',
    'Gossamid Archers',
    'Faction Terrain',
    'Bossrokk Tower (20 Points)',
  ].join('\n');

  it('keeps regiments, and prices a Regiment of Renown once', () => {
    const roster = readRosterText(text);
    expect(roster).toMatchObject({ name: 'Big 2', points: 990, pointsLimit: 1000, faction: 'Ironjawz' });
    expect(
      roster?.units.map(({ regiment, groupPoints, points }) => [
        regiment?.number,
        regiment?.place,
        groupPoints ?? points,
      ]),
    ).toEqual([
      [1, 'general', 130],
      [1, 'follower', 320],
      [2, 'leader', 110],
      [undefined, undefined, 160],
      [3, 'renown', 250],
      [3, 'renown', 0],
      [undefined, undefined, 20],
    ]);
  });

  it.each([
    ['Auxiliary Units\n', 'Auxiliary \n'],
    ['Regiment 1', 'Roster Regiment'],
    ['Brutes (320)\n* Reinforced', 'Brutes (320) (The Lads)\nReinforced\n1x Champion'],
    ['Warchanter (110)', 'Warchanter (110）'],
  ])('reads the same with %j written as %j', (usual, other) => {
    expect(readRosterText(text.replace(usual, other))).toEqual(readRosterText(text));
  });

  it('reads a count before a name, and a total that touches the name', () => {
    expect(
      readRosterText('Squigs!!220/1000 pts\nGloomspite Gitz\nRegiment 1\n10 Boingrot Bounderz (220)'),
    ).toMatchObject({ name: 'Squigs!!', points: 220, units: [{ name: 'Boingrot Bounderz', models: 10 }] });
  });

  it('takes sizes from the catalogue, doubled when reinforced', async () => {
    const { units } = await inspect(text);
    expect(units.map(({ models }) => models)).toEqual([1, 10, 1, 5, 1, 5, 1]);
    expect(units[3].catalogUnitId).toBe(units[1].catalogUnitId);
  });
});

describe('New Recruit text', () => {
  const list = (body: string) =>
    `Note (5 pts)\n++++++\n+ FACTION\u00A0KEYWORD: Xenos - Orks\n+ TOTAL ARMY POINTS: 245pts\n& Glory (on Char1: Warboss)\n++++++\n${body}`;

  it('passes over notes, even those that quote a unit', () => {
    const body =
      'Char1: 1x Warboss (75 pts): Klaw\nEnhancement: Glory (+15 pts) with 20x Boyz (170 pts)\nHe leads\n20x Boyz (170 pts)\n\n20x Boyz (170 pts): 20 with Choppa\n20x Boyz (170 pts) are proxies';
    expect(lines(list(body))).toEqual([
      ['Warboss', 1, 75],
      ['Boyz', 20, 170],
    ]);
  });

  it('counts models by indentation, and by points once that is lost', async () => {
    const text = list(
      'Warboss (75 pts)\n• 2x Klaw\nBoyz (170 pts)\n• 19x Boy\n    • 19x Choppa\n• 1x Nob\n    • 1x Klaw',
    );
    expect(lines(text)).toEqual([
      ['Warboss', 1, 75],
      ['Boyz', 20, 170],
    ]);
    expect((await inspect(text.replace(/^ +/gm, ''))).units.map(({ models }) => models)).toEqual([1, 20]);
  });

  it.each(
    Object.entries({
      'its default style':
        'Xenos - Orks - Mob - [245 pts]\n\n# ++ Army Roster ++ [245 pts, 3 Detachment Points]\n## Configuration\nBattle Size: Incursion (1000 Point limit)\n## Character [75 pts]\nWarboss [75 pts]: Warlord, Glory [15 pts]\n## Battleline [170 pts]\nBoyz [170 pts]:\n• 19x Boy: Choppa\n  • 2x Rokkit\n• 1x Boss Nob [5 pts]: Klaw',
      'BattleScribe’s':
        '++ Patrol Detachment 0CP (Orks) [14 PL, 245pts] ++\n+ HQ [75pts] +\nWarboss [5 PL, -1CP, 75pts]: Klaw\n+ Troops +\nBoyz [9 PL, 170pts]\n. Boss Nob [10pts]\n. 19x Boy: 19x Choppa\n++ Total: [14 PL, 245pts] ++',
      'the official app’s header':
        'Mob (245 Points)\nOrks\nWar Horde (3 Detachment Points)\nIncursion (1,000 Points)\nChar1: 1x Warboss (75 pts): Klaw\nLeading Boyz[1]\n20x Boyz (170 pts)\n• 19x Boy\n    19 with Choppa',
    }),
  )('reads a list in %s', async (_, text) => {
    expect(await inspect(text.replaceAll('\n', '\r\n'))).toMatchObject({
      faction: 'Orks',
      points: 245,
      units: [
        { catalogUnitId: 'p.orks.warboss', models: 1, points: 75 },
        { catalogUnitId: 'p.orks.boyz', models: 20, points: 170 },
      ],
    });
  });

  it('says that a list is for another game', () => {
    expect(() => readRosterText('Kingdom of Bretonnia - Errantry - [99 pts]\nPaladin [99 pts]')).toThrow(
      'another game',
    );
  });
});

describe('roster files', () => {
  const profiles = [{ typeName: 'Unit' }];
  const read = (gameSystemName: string, force: object) =>
    readRosterTree({ gameSystemName, forces: [force] }, 'nr-json');

  it('finds 9th edition units and models that are typed as upgrades', () => {
    const selections = [
      { name: 'Battle Size', type: 'upgrade', selections: [{ name: 'Incursion', type: 'upgrade' }] },
      {
        name: 'Lieutenants',
        type: 'upgrade',
        selections: [
          { name: 'Lieutenant', type: 'model' },
          { name: 'Phobos Lieutenant', type: 'upgrade', profiles },
        ],
      },
      {
        name: 'Scouts',
        type: 'unit',
        selections: [
          { name: 'Scout', type: 'upgrade', number: 4, profiles },
          { name: 'Sergeant', type: 'model' },
        ],
      },
    ];
    const { units } = read('Warhammer 40,000 9th Edition', { selections });
    expect(units.map(({ name, models }) => [name, models])).toEqual([
      ['Lieutenant', 1],
      ['Phobos Lieutenant', 1],
      ['Scouts', 5],
    ]);
  });

  it('reads regiments from child forces, and no manifestation as a unit', () => {
    const lore = {
      name: 'Manifestation Lore',
      type: 'upgrade',
      selections: [{ name: 'Vermintide', type: 'unit' }],
    };
    const rats = { name: 'Clanrats', type: 'unit', selections: [{ name: 'Reinforced', type: 'upgrade' }] };
    const seer = {
      name: 'Grey Seer',
      type: 'unit',
      categories: [{ name: 'Regimental Leader' }],
      selections: [{ name: 'General', type: 'upgrade' }],
    };
    const forces = [
      { name: 'Regiment', selections: [rats, seer] },
      { name: 'Auxillary Units', selections: [rats] },
    ];
    expect(
      read('Age of Sigmar 4.0', {
        catalogueName: 'Skaven - Gnawhorde [LEGENDS]',
        selections: [lore],
        forces,
      }),
    ).toMatchObject({
      faction: 'Skaven',
      units: [
        { reinforced: true, regiment: { place: 'follower' } },
        { regiment: { place: 'general' } },
        { regiment: undefined },
      ],
    });
  });

  it.each(['Warhammer 40,000: Kill Team (2021)', 'The Old World'])('says that %s is another game', (game) => {
    expect(() => read(game, {})).toThrow(`another game, ${game}`);
  });
});
