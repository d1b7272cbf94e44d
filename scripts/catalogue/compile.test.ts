import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { expect, test } from 'vitest';

import { CATALOGUE_CREDITS } from '@/constants/credits';
import { paintsPart } from '@/data/paints';
import { definePart } from '@/data/part';
import { sourceIdsPart } from '@/data/source-ids';
import { regimentOptionsPart } from '@/lib/catalogue/catalogue';

import { compileCatalogue, readSource } from './compile';

test('the generated files are what `npm run catalogue` makes of data-src', () => {
  const { faults, files } = compileCatalogue(readSource);
  expect(faults).toEqual([]);
  const paths = Object.keys(files).sort();
  const held = [...new Set(paths.map(dirname))].flatMap((folder) =>
    readdirSync(folder).map((file) => `${folder}/${file}`),
  );
  expect(paths).toEqual(held.sort());
  expect(paths.filter((path) => files[path] !== readFileSync(path, 'utf8'))).toEqual([]);
});

test('every fault is listed with its line, and nothing is generated', () => {
  const afterHeader = (rows: string) => (csv: string) => csv.replace('\n', `\n${rows}\n`);
  const edits: Record<string, (csv: string) => string> = {
    'boxes.csv': (csv) => csv.replace('5011921116744', '5011921116745'),
    'box-contents.csv': afterHeader(
      'p.box.aberrants,,p.orks.nobody,1,s.skaven.clanrats\np.box.aberrants,short',
    ),
    'factions.csv': afterHeader('gretchin,primary,Gretchin,Xenos,,,\ngretchin,primary,Grots,Xenos,,,'),
    'paints.csv': (csv) => csv.replace(/^ak-interactive-afv-3rd-gen-3b-au-zb-au-ak11387,.*\n/m, ''),
  };
  const { faults, files } = compileCatalogue((file) => (edits[file] ?? String)(readSource(file)));
  expect(faults).toEqual([
    'boxes.csv:2: barcodes "5011921116745|5011921178285": must be EAN-13 codes with the right check digit',
    'box-contents.csv:3: has 2 cells, not 5',
    'factions.csv:3: the id "gretchin" is already at factions.csv:2',
    'box-contents.csv:2: there is no unit "p.orks.nobody"',
    'box-contents.csv:2: the unit "s.skaven.clanrats" is of the other system',
    'paints.csv:1: "ak-interactive-afv-3rd-gen-3b-au-zb-au-ak11387" is gone, and ids never change or vanish',
  ]);
  expect(files).toEqual({});
});

test('each part reads back what its CSV says', async () => {
  expect((await sourceIdsPart.load()).get('ca59-3760-5efc-9846')).toBe('p.adepta-sororitas.arco-flagellants');
  expect((await regimentOptionsPart.load()).get('s.beasts-of-chaos.beastlord')).toMatchObject([
    { label: 'Herd Alpha', min: 0, max: 1, keywords: ['HERD ALPHA'] },
    { label: 'Beasts of Chaos', max: null, excludedKeywords: ['HERO'] },
  ]);
  expect((await paintsPart.load())[0]).toMatchObject({
    brand: 'AK Interactive',
    code: 'AK11387',
    colourHex: '#1F2211',
  });
});

test('a part that failed to load is tried again, and then kept', async () => {
  let attempts = 0;
  const part = definePart(async () => (++attempts === 1 ? Promise.reject(new Error('offline')) : attempts));
  await expect(part.load()).rejects.toThrow('offline');
  expect([part.peek(), await part.load(), await part.load(), part.peek()]).toEqual([undefined, 2, 2, 2]);
});

test('every source with an address is credited', () => {
  const credited = CATALOGUE_CREDITS.flatMap(({ credits }) => credits.map(({ url }) => url));
  expect(credited).toEqual(expect.arrayContaining(readSource('sources.csv').match(/https:[^,]+/g)!));
});
