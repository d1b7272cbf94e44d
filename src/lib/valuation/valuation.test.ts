import { expect, it, vi } from 'vitest';

import { indexBoxes, indexUnits } from '@/lib/catalogue/catalogue';
import { pageOf } from '@/lib/pdf/document';

import { saved } from '../../../test/support/saved';
import { gatherPlates } from './plates';
import { valueCollection } from './valuation';
import { valuationPdf } from './valuation-pdf';

// Round rates, so that every answer below can be checked by hand.
vi.mock('@contract/generated/rates.json', () => ({
  default: {
    perUsd: { USD: 1, GBP: 0.8, JPY: 150 },
    date: '2026-09-29',
    priceDates: { from: '2026-04-15', to: '2026-07-13' },
  },
}));

const catalogue = indexBoxes(
  indexUnits([
    {
      id: 'warriors',
      factionId: 'necrons',
      points: 90,
      minModels: 10,
      maxModels: 20,
      sizes: [{ models: 10, points: 90 }],
    },
  ]),
  [
    {
      id: 'kit',
      name: 'Warriors',
      kind: 'kit',
      year: null,
      halves: [],
      listPriceUSD: 50,
      listPriceGBP: 32.5,
      lines: [{ unitId: 'warriors', models: 10, half: null, altUnitIds: [] }],
    },
  ],
);

const unit = (id, fields) =>
  saved('ownedUnit', id, { name: id, factionId: 'necrons', status: 'unbuilt', ...fields });
const photo = (id, parentId, fields) =>
  saved('photo', id, {
    parentType: 'documentation',
    parentId,
    takenAt: '2026-05-31T23:30:00.000Z',
    ...fields,
  });

const UNITS = [
  unit('Warriors', {
    catalogUnitId: 'warriors',
    quantity: 2,
    models: 20,
    pricePaid: 12.34,
    location: 'Garden shed',
  }),
  unit('Old lord', { legacy: true, listPrice: 20, currency: 'GBP' }),
  unit('Imports', { factionId: 'orks', quantity: 3, models: 3, listPrice: 4999, currency: 'JPY' }),
  unit('Gift', { listPrice: 0 }),
  unit('Scratch build', {}),
  unit('Daydream', { status: 'wishlist', listPrice: 100 }),
];
const PHOTOS = [
  photo('front', 'Warriors', { caption: 'Front rank' }),
  photo('back', 'Warriors'),
  photo('boxes', 'Imports'),
  photo('glamour', 'Old lord', { parentType: 'unit' }),
  photo('advert', 'Daydream'),
];
const names = (lines) => lines.map((line) => line.unit.id);
const gathering = (options) => ({
  locate: async (id) => `file:///${id}.jpg`,
  onProgress() {},
  signal: new AbortController().signal,
  ...options,
});

async function printed(valuation, options?) {
  const gathered = await gatherPlates(valuation, gathering(options));
  const page = pageOf(valuationPdf(valuation, { today: '2027-01-09', timeZone: 'Asia/Tokyo', ...gathered }));
  return { page, text: page.replace(/<style>[^]*<\/style>|<[^>]*>/g, ' ').replace(/\s+/g, ' ') };
}

it.each([
  // 2 × $50, £20 as $25, and 3 × ¥4,999 as $33.33 each.
  ['USD', { minor: 224_99, estimatedMinor: 124_99, documentedMinor: 199_99 }],
  // 2 × the publisher's £32.50, £20, and 3 × £26.66.
  ['GBP', { minor: 164_98, estimatedMinor: 79_98, documentedMinor: 144_98 }],
  // 2 × ¥7,500, ¥3,750, and 3 × ¥4,999.
  ['JPY', { minor: 33_747, estimatedMinor: 18_750, documentedMinor: 29_997 }],
])('values mixed currencies in %s, with the legacy unit and without the wishlist', (currency, totals) => {
  expect(valueCollection(UNITS, PHOTOS, catalogue, currency)).toMatchObject(totals);
});

it('tells unpriced from free, and ranks units with no documentation photo by value', () => {
  const { unpriced, undocumented } = valueCollection(UNITS, PHOTOS.slice(2), catalogue, 'USD');
  expect(names(unpriced)).toEqual(['Scratch build']);
  expect(names(undocumented)).toEqual(['Warriors', 'Old lord', 'Gift', 'Scratch build']);
});

it('prints yen without decimals, with estimates marked, dates, unpriced units and captions', async () => {
  const { text } = await printed(valueCollection(UNITS, PHOTOS, catalogue, 'JPY'));
  for (const part of [
    'Necrons 4 ¥18,750 Orks 3 ¥14,997 Total at list price 7 ¥33,747',
    'Warriors Photos 1–2 20 models · Unbuilt · From the kit Warriors 2 est. ¥7,500 est. ¥15,000',
    'Imports Photo 3 3 models · Unbuilt · Owner’s figure 3 ¥4,999 ¥14,997',
    'from 15 Apr 2026 to 13 Jul 2026, and exchange rates from 29 Sep 2026',
    'Not in the total Unit Qty Scratch build',
    '1. Warriors 1 Jun 2026 · Front rank',
  ]) {
    expect(text).toContain(part);
  }
  expect(text).not.toMatch(/Daydream|Garden shed/);
});

it("tells the insurer where a price is not simply its kit's", async () => {
  const units = [unit('Half', { catalogUnitId: 'warriors', models: 5, tags: ['printed'] }), ...UNITS];
  const { text } = await printed(valueCollection(units, [], catalogue, 'USD'));
  expect(text).toContain('From the kit Warriors, scaled from its 10 models 1 $25.00 $25.00');
  expect(text).toContain('the publisher’s kit make up $25.00 of the total');
});

it('prints markup in a name, nickname, faction or caption as text', async () => {
  const name = '<img src=x onerror=alert(1)>';
  const units = [unit('a', { name, customName: name, factionId: name, listPrice: 1 }), unit('b', { name })];
  const { page } = await printed(
    valueCollection(units, [photo('p', 'a', { caption: name })], catalogue, 'USD'),
  );
  expect(page).toContain('&lt;img src=x onerror=alert(1)&gt;');
  expect(page.match(/<img\s+\S+/g)).toEqual(['<img src="file:///p.jpg"']);
});

it('numbers only the photos that it has, and says how many it left out', async () => {
  const locate = async (id) =>
    id === 'front' ? Promise.reject(new Error('Offline')) : id === 'back' ? null : `file:///${id}.jpg`;
  const { text } = await printed(valueCollection(UNITS, PHOTOS, catalogue, 'USD'), { locate });
  expect(text).toContain('leaves out 2 photos');
  expect(text).toMatch(/Warriors 20 models.*Imports Photo 1 /);
});

it('reports progress, and reads no further once cancelled', async () => {
  const many = Array.from({ length: 60 }, (_, index) => photo(`p${index}`, 'Warriors'));
  const job = new AbortController();
  const locate = vi.fn(async (id) => `file:///${id}.jpg`);
  const onProgress = vi.fn((done) => done > 0 && job.abort());
  expect(
    await gatherPlates(valueCollection(UNITS, many, catalogue, 'USD'), {
      locate,
      onProgress,
      signal: job.signal,
    }),
  ).toBeNull();
  expect(onProgress.mock.calls).toEqual([
    [0, 60],
    [6, 60],
  ]);
  expect(locate.mock.calls.length).toBeLessThan(12);
});
