import { expect, it } from 'vitest';

import { createLiveDraft } from './live-draft';
import { wholeNumberField } from './whole-number-field';

function quantityField(accepts = true) {
  const saves: number[] = [];
  const draft = createLiveDraft<number>();
  const onSave = async (quantity: number) => accepts && saves.push(quantity) > 0;
  const type = (text: string) =>
    draft.type(text, { value: String(saves.at(-1) ?? 2), schema: wholeNumberField(1, 999), onSave });
  return { draft, saves, type };
}

it('saves the last keystroke on leaving, and none before it', async () => {
  const { draft, saves, type } = quantityField();
  type('1');
  type('12');
  await draft.leave();
  expect(saves).toEqual([12]);
  expect(draft.state.getState()).toEqual({ text: null });
});

it('takes back what it saved on the way to a bad value, and keeps the text', async () => {
  const { draft, saves, type } = quantityField();
  type('100');
  expect([draft.flush(), draft.flush()]).toEqual([true, false]);
  type('1000');
  await draft.leave();
  expect(saves).toEqual([100, 2]);
  expect(draft.state.getState()).toEqual({ text: '1000', error: 'Enter a whole number from 1 to 999' });
});

it('keeps text whose save failed', async () => {
  const { draft, type } = quantityField(false);
  type('50');
  await draft.leave();
  expect(draft.state.getState()).toEqual({ text: '50', error: 'This was not saved' });
});
