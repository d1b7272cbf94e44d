import { expect, test } from 'vitest';

import { mergeEdits } from './merge-edits';

test('a form keeps what another device changed, unless it changed that too', () => {
  const opened = { name: 'Arms', kind: 'sprue', qty: 1 };
  const held = { name: 'Heads', kind: 'sprue', qty: 4 };
  const typed = { name: 'Legs', kind: 'bit', qty: 1 };
  expect(mergeEdits('stashItem', { opened, held, typed })).toEqual({ name: 'Legs', kind: 'bit', qty: 4 });
});

test('an amount is saved in the currency that it was typed in', () => {
  const opened = { amount: 30, currency: 'GBP' };
  const held = { amount: 5000, currency: 'JPY' };
  const typed = { amount: 35, currency: 'GBP' };
  expect(mergeEdits('spendEntry', { opened, held, typed })).toEqual(typed);
});

test("a form's list keeps what another device added and removed", () => {
  const opened = { unitIds: ['kept', 'they removed', 'I removed'] };
  const held = { unitIds: ['kept', 'I removed', 'they added', 'both added'] };
  const typed = { unitIds: ['kept', 'they removed', 'both added', 'I added'] };
  expect(mergeEdits('project', { opened, held, typed })).toEqual({
    unitIds: ['kept', 'both added', 'I added', 'they added'],
  });
});
