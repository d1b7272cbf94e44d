import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldName } from '@/lib/search/fold-name';

import { isBox, searchableCataloguePart, searchCatalogue } from './catalogue-search';
import { factionNamed, findEntries } from './shelves';

const catalogue = await searchableCataloguePart.load();

test.each([
  ['kharn', 'p.world-eaters.kharn-the-betrayer'],
  ['KHÂRN', 'p.world-eaters.kharn-the-betrayer'],
  ['warriors necron', 'p.necrons.necron-warriors'],
  ['necron w', 'p.necrons.necron-warriors'],
  ['nercon war', 'p.necrons.necron-warriors'],
  ['ork boyz', 'p.orks.boyz'],
  ['intercesors', 'p.space-marines.intercessor-squad'],
  ['landraider redeemer space', 'p.space-marines.land-raider-redeemer'],
  ['necrons patrol 2023', 'p.box.combat-patrol-necrons-2023'],
])('"%s" finds %s first', (query, id) => {
  expect(searchCatalogue(catalogue, query, 'primary')[0].id).toBe(id);
});

test('a faction typed without its apostrophe comes before names that merely start the same', () => {
  const names = searchCatalogue(catalogue, 'tau', 'primary').map(({ name }) => name);
  expect(names).toContain("Combat Patrol: T'au Empire");
  expect(names[0]).toMatch(/^T'au Empire/);
  expect(names).toContain('Riptide Battlesuit');
  expect(names.indexOf('Taurox')).toBeGreaterThan(names.indexOf('Riptide Battlesuit'));
});

test('of a unit that is in both systems, the one being browsed leads', () => {
  const first = (system: 'primary' | 'secondary') =>
    searchCatalogue(catalogue, 'bloodletters', system, { keep: (entry) => !isBox(entry) })[0].system;
  expect([first('primary'), first('secondary')]).toEqual(['primary', 'secondary']);
});

test("the user's factions lead among similar matches, and boxes do after an unknown barcode", () => {
  const first = (query: string, factions: string[], boxesFirst = false) =>
    findEntries(catalogue, {
      query,
      system: 'primary',
      factionId: null,
      showLegacy: false,
      collected: new Set(factions),
      boxesFirst,
    }).entries[0].id;
  expect(first('rhino', ['space-marines'])).toBe('p.space-marines.rhino');
  expect(first('rhino', ['death-guard'])).toBe('p.death-guard.chaos-rhino');
  expect(first('necron warriors', ['tyranids'])).toBe('p.necrons.necron-warriors');
  expect(first('necron warriors', [], true)).toBe('p.box.necron-warriors');
});

test('a search names a faction only by whole words that fit no other', () => {
  const named = ['TAU', 'space marine', 'skaven', 'chaos', 'necr', 'necron warriors', '?'].map(
    (query) => factionNamed(query)?.id,
  );
  expect(named.filter(Boolean)).toEqual(['tau-empire', 'space-marines', 'skaven']);
});

test('nonsense finds nothing, and no text breaks the search', () => {
  expect(searchCatalogue(catalogue, 'zzzzqq', 'primary')).toEqual([]);
  expect(searchCatalogue(catalogue, '(*', 'primary')).toEqual([]);
  expect(searchCatalogue(catalogue, 'x'.repeat(1_000_000), 'primary')).toEqual([]);
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => {
      const found = searchCatalogue(catalogue, query, 'primary');
      expect(new Set(found).size).toBe(found.length);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('folding keeps letters of every script', () => {
  expect(foldName('  Khârn’s Blood-axe, Æther & Größe ')).toBe('kharns blood axe aether grosse');
  expect(foldName('Некроны 戦士')).toBe('некроны 戦士');
});
