import { describe, expect, it } from 'vitest';

import { inspect, workbook } from '../../../test/support/imports';
import { readDay } from './cell-values';

const CELLS = [
  ['Faction', 'Unit', 'Models', 'Status', 'Price', 'Bought'],
  ['World Eaters', 'Khârn the Betrayer', '1', 'Painted', '£27.50', '2026-03-25'],
  ['Necrons', 'Necron Warriors', '20', 'On sprue', '£1250.00', '2026-02-01'],
];
const joined = (separator: string, rows = CELLS) => rows.map((cells) => cells.join(separator)).join('\n');
const CLEAN = joined(',');
const sizes = async (text: string) =>
  (await inspect(text)).units.map(({ models, status }) => [models, status]);

describe('a spreadsheet', () => {
  it('gives units with their stage, price and date', async () => {
    expect((await inspect(CLEAN)).units).toMatchObject([
      {
        catalogUnitId: 'p.world-eaters.kharn-the-betrayer',
        models: 1,
        status: 'finished',
        pricePaid: 27.5,
        currency: 'GBP',
        acquiredOn: '2026-03-25',
      },
      {
        catalogUnitId: 'p.necrons.necron-warriors',
        models: 20,
        status: 'unbuilt',
        pricePaid: 1250,
        acquiredOn: '2026-02-01',
      },
    ]);
  });

  it.each(
    Object.entries({
      tabs: joined('\t'),
      'semicolons and decimal commas': joined(';').replace('27.50', '27,50').replace('1250.00', '1.250'),
      'a byte-order mark and mixed line ends': `\uFEFF${CLEAN.replace('\n', '\r\n')}`,
      'UTF-16': new Uint8Array(Buffer.from(`\uFEFF${joined('\t')}`, 'utf16le')),
      'a title, empty rows and totals': `Units, models; and more\n\n${CLEAN.replace('\nNec', '\n,,,,,\nNec')}\nTotal,,21,,£1277.50,\n,,21,,,`,
      'a repeated header': CLEAN.replace('\nNec', `\n${CELLS[0].join()}\nNec`),
      'other letter case and padding': CLEAN.replace('Faction,Unit', ' FACTION , unit_name ').replace(
        'On sprue',
        'ON  SPRUE ',
      ),
      'day-first dates': CLEAN.replace('2026-03-25', '25/03/2026').replace('2026-02-01', '01/02/2026'),
      'month-first dates': CLEAN.replace('2026-03-25', '3/25/26').replace('2026-02-01', '2/1/26'),
      'the currency in the header': CLEAN.replaceAll('£', '').replace('Price', 'Price (£)'),
      'faction headings': joined(',', [
        CELLS[0].slice(1),
        ...CELLS.slice(1).flatMap(([faction, ...rest]) => [[faction], rest]),
      ]),
      'a workbook with a tab for each army': workbook({
        Notes: [['Remember to varnish']],
        'World Eaters': [
          CELLS[0].slice(1),
          ['Khârn the Betrayer', 1, 'Painted', { t: 'n', v: 27.5, z: '"£"0' }, new Date('2026-03-25')],
        ],
        Necrons: [[], CELLS[0].slice(1), CELLS[2].slice(1)],
      }),
    }),
  )('reads the same with %s', async (_, variant) => {
    expect(await inspect(variant)).toEqual(await inspect(CLEAN));
  });

  it('finds its columns from the cells when it has no header', async () => {
    expect(await sizes('Primed\t10\tBoyz\nDone\t1\tWarboss')).toEqual([
      [10, 'primed'],
      [1, 'finished'],
    ]);
  });

  it('multiplies the quantity by a count in the name, and matches loose names in their faction', async () => {
    const { units } = await inspect(
      'Army,Unit,Qty\nUltramarines,Intercessors (5),2\nUltramarines,Terminator Captain,1\nNecrons,10x Warriors,1\nDeath Guard,Chaos Rhino,1\nOrks,Scrap heap,3',
    );
    expect(units.map(({ catalogUnitId, models }) => [catalogUnitId, models])).toEqual([
      ['p.space-marines.intercessor-squad', 10],
      ['p.space-marines.captain-in-terminator-armour', 1],
      ['p.necrons.necron-warriors', 10],
      ['p.death-guard.chaos-rhino', 1],
      [null, 3],
    ]);
  });

  it.each([
    ['Chaos - Death Guard', 'Rhino', 'p.death-guard.chaos-rhino'],
    ['Necrons', 'Necron Warriers', 'p.necrons.necron-warriors'],
    ['Space Marines (Ultramarines)', 'Redemptor Dread', 'p.space-marines.redemptor-dreadnought'],
    ['Custodes', 'Caladius Annihilator Grav‑Tank', 'p.adeptus-custodes.caladius-grav-tank'],
    ['Daughters of Khaine', 'Witch Aelves with Bladed Bucklers', 's.daughters-of-khaine.witch-aelves'],
    ['Cities of Sigmar', 'Freeguild Command Corps', 's.cities-of-sigmar.freeguild-command-corps-adjutants'],
    ['Orks', 'Mékadakka de Gros Mek', null],
    ['Astra Militarum', 'Leman Russ', null],
  ])('in %s, takes %s for %s', async (faction, name, catalogUnitId) => {
    expect((await inspect(`Faction,Unit\n${faction},${name}`)).units).toMatchObject([{ catalogUnitId }]);
  });

  it.each(
    Object.entries({
      'merged cells, subtotals, and names under “Models”':
        'Army,Models,#\nDeath Guard,Poxwalkers,20\n,Helbrute,1\n,Death Guard total,21',
      'role headings': 'Unit,Owned\nDEATH GUARD,\nTroops,\nPoxwalkers,20\nElites,\nHelbrute,1',
      'nicknames under “Name”':
        'Faction,Name,Type,Qty\nDeath Guard,The Unwell,Poxwalkers,20\nDeath Guard,Bob,Helbrute,1',
      'points under “Cost”':
        'Faction,Unit,Qty,Cost\nDeath Guard,Poxwalkers,20,130\nDeath Guard,Helbrute,1,115',
      'the bullets of a notes app': 'Death Guard\n- 20 Poxwalkers\n- Helbrute',
    }),
  )('is understood with %s', async (_, text) => {
    const { units } = await inspect(text);
    expect(units).toMatchObject([
      { catalogUnitId: 'p.death-guard.poxwalkers', models: 20 },
      { catalogUnitId: 'p.death-guard.helbrute', models: 1 },
    ]);
    expect(units[0]).not.toHaveProperty('pricePaid');
  });

  it('reads fractions, words and translated headers for each stage', async () => {
    const rows = ['10/10;10/10;4/10', 'Done;Done;100%', 'Ja;Ja;WIP', 'Ja;Partly;0%'];
    const text = `Einheit;Anzahl;Gebaut;Grundiert;Bemalt\n${rows.map((row) => `Boyz;10;${row}`).join('\n')}`;
    expect((await sizes(text)).map(([, status]) => status)).toEqual([
      'primed',
      'finished',
      'painting',
      'built',
    ]);
  });

  it('reads counts or ticks for each stage', async () => {
    const counts =
      'unit_name,quantity,models_owned,built_count,painted_count\nBoyz,10,10,10,10\nBoyz,10,10,10,4\nBoyz,10,0,0,0';
    expect(await sizes(counts)).toEqual([
      [10, 'finished'],
      [10, 'built'],
      [10, 'wishlist'],
    ]);
    expect(await sizes('Unit,Models,Built,Primed,Painted\nBoyz,10,x,x,\nBoyz,10,no,no,no')).toEqual([
      [10, 'primed'],
      [10, 'unbuilt'],
    ]);
  });

  it.each([
    ['Unit,Bought\nWarboss,01/02/2026', 'Which date is “01/02/2026”?'],
    ['Unit;Price\nWarboss;1,250', 'what does the comma mark?'],
    ['Unit,Qty\nBoyz,2', 'What does that count?'],
    ['Unit,Models,Built,Painted\nBoyz,10,6,2', 'also counted as built?'],
    ['Unit,State\nWarboss,50% painted', 'Which stage is “50% painted”?'],
    ['Unit,State\nWarboss,Stripping', 'Which stage is “Stripping”?'],
  ])('asks about %j', async (text, question) => {
    expect((await inspect(text)).questions).toEqual([expect.stringContaining(question)]);
  });

  it('names each cell that it cannot read', async () => {
    const { units } = await inspect(
      'Unit,Models,Price,Bought\nBoyz,lots,,\nBoyz,10,gift,31/02/2026\nBoyz,10000,,',
    );
    expect(units.map(({ notes }) => notes?.join())).toEqual([
      expect.stringContaining('“lots”'),
      expect.stringMatching(/“gift”.*“31\/02\/2026”/),
      expect.stringContaining('9,999'),
    ]);
  });

  it.each([
    '5 Feb 2026',
    'February 5th, 2026',
    '05-Feb-26',
    '5 févr. 2026',
    '5.2.2026',
    '2026/2/5 14:30',
    '2026-02-05T09:00:00Z',
    '20260205',
    '46058',
  ])('reads the date %s', (cell) => {
    expect(readDay(cell, 'month-first')).toBe('2026-02-05');
  });

  it('is one of paints when it has paintRack’s header', async () => {
    const rows = [
      'Brand,SKU,Paint Name,Paint Class,Size,Count',
      'Citadel Colour,21-25,Abaddon Black,Air,24 ml,2',
      'Games Workshop,,Abaddon Black,Base,12 ml,0',
      'Vallejo,70950,Black,,17 ml,1',
      'Corner Shop,1,Black,Craft,,1',
    ];
    expect((await inspect(rows.join('\n'))).paints).toMatchObject([
      { libraryId: 'citadel-air-abaddon-black', owned: true },
      { libraryId: 'citadel-base-abaddon-black', owned: false },
      { libraryId: 'vallejo-model-color-black-70-950' },
      { libraryId: null, name: 'Black', brand: 'Corner Shop', range: 'Craft', colourHex: null },
    ]);
  });
});
