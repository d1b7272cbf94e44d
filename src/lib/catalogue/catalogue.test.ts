import { expect, test } from 'vitest';

import { readBarcode } from './barcodes';
import { alternativeBuilds } from './box-contents';
import { cataloguePart } from './catalogue';
import { createScanGate } from './scan-gate';
import { copiesOf } from './unit-fields';

const catalogue = await cataloguePart.load();

test('a code is padded to 13 digits, and a misread one is refused', () => {
  expect(readBarcode('5 011921 194285')).toBe('5011921194285');
  expect(readBarcode('036000291452')).toBe('0036000291452');
  expect(['5011921194284', '501192119428', 'abc', ''].map(readBarcode)).toEqual([null, null, null, null]);
});

test('of a barcode in both systems, the one being browsed wins', () => {
  expect(catalogue.boxByBarcode('5011921092475', 'primary')?.id).toBe('p.box.beast-of-nurgle');
  expect(catalogue.boxByBarcode('5011921092475', 'secondary')?.id).toBe('s.box.beast-of-nurgle');
  expect(catalogue.boxByBarcode('5011921194285', 'secondary')?.id).toBe('p.box.combat-patrol-necrons-2023');
  expect(catalogue.boxByBarcode('0036000291452', 'primary')).toBeUndefined();
});

test('models past the largest size make another copy once they reach the smallest', () => {
  const tenToTwenty = catalogue.unit('p.necrons.necron-warriors')!;
  expect([3, 20, 29, 30, 40, 50].map((models) => copiesOf(tenToTwenty, models))).toEqual([1, 1, 1, 2, 2, 3]);
});

test('a unit can be switched to what else its sprues build, and back', () => {
  const builds = (catalogUnitId: string, boxId: string | null) =>
    alternativeBuilds({ catalogUnitId, boxId }, catalogue).map(({ name }) => name);
  expect(builds('p.necrons.immortals', 'p.box.immortals')).toEqual(['Deathmarks']);
  expect(builds('p.necrons.deathmarks', null)).toEqual(['Immortals']);
  expect(builds('p.necrons.necron-warriors', null)).toEqual([]);
});

test('a code counts once however long it stays in view, and again after it has left', () => {
  const isNew = createScanGate();
  const aMinuteInView = Array.from({ length: 200 }, (_, frame) => isNew('a', frame * 300));
  expect(aMinuteInView.filter(Boolean)).toHaveLength(1);
  expect([isNew('b', 60_000), isNew('a', 60_100), isNew('a', 70_000)]).toEqual([true, false, true]);
});
