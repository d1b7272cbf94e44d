import { expect, test } from 'vitest';

import { RECORD_SCHEMAS } from '@contract/records/schemas';
import { RECORD_TYPES } from '@contract/records/table';
import { STATUSES } from '@contract/vocabulary';

import { openWorkspace } from '../../test/support/workspace';
import { seedSample } from '.';

async function sample(seed?: number) {
  const { store } = await openWorkspace({ clock: () => Date.parse('2027-03-01T12:00:00Z') });
  await seedSample(store, 200, seed);
  return store.records;
}

test('a sample is valid, varied and the same for the same seed', async () => {
  const records = await sample();
  const units = records.all('ownedUnit');
  for (const type of RECORD_TYPES) for (const record of records.all(type)) RECORD_SCHEMAS[type].parse(record);

  expect(units).toHaveLength(200);
  expect(new Set(units.map(({ status }) => status))).toEqual(new Set(STATUSES));
  expect(new Set(units.map(({ system }) => system)).size).toBe(2);
  expect(units.filter((unit) => unit.finishes.some(({ date }) => date! < unit.acquiredOn!))).toEqual([]);
  expect((await sample()).all('ownedUnit')).toEqual(units);
  expect((await sample(2)).all('ownedUnit')).not.toEqual(units);
});
