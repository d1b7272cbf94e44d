import { expect, it } from 'vitest';

import { OPERATIONS } from './operations';
import { soak } from './soak';

const FAULTS = [
  'lost requests',
  'lost replies',
  'repeated requests',
  'edits during a request',
  '403 answers',
  '409 answers',
];

it('loses nothing in a short soak that meets every kind of fault', { timeout: 240_000 }, async () => {
  const counts = await soak({ seed: 1, operations: 3_000 });
  expect(Object.keys(counts)).toEqual(expect.arrayContaining([...Object.keys(OPERATIONS), ...FAULTS]));
  expect(counts['fields checked against the model']).toBeGreaterThan(1_000);
});
