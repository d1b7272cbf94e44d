import { expect, test } from 'vitest';

import type { RecordType } from '@contract/records/table';
import { startingProgress } from '@contract/records/unit-progress';
import { note } from '@contract/records/workbench';

import { mergeEdits } from '@/lib/forms/merge-edits';
import { dueOf } from '@/lib/notes/due';
import { checklistFormSchema, noteFormSchema } from '@/lib/notes/note-form';

import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { addArmyTasks, createNote, editChecklistItem } from './notes';
import { createRecord } from './records';

test("a tournament checklist starts from an army's needs, and catches up without doubling", async () => {
  const workspace = await openWorkspace();
  const make = async (type: RecordType, fields: object) =>
    (await createRecord(workspace, type, fields)).result;
  const fielded = await make('ownedUnit', { ...WARRIORS, ...startingProgress('finished', 10) });
  await make('ownedUnit', { ...WARRIORS, models: 6, ...startingProgress('primed', 6) });
  const atHome = await make('ownedUnit', { ...WARRIORS, catalogUnitId: null, name: 'Objective markers' });
  await make('repairItem', { unitId: fielded, note: 'Snapped\nbarrel' });
  await make('repairItem', { unitId: fielded, note: 'Mended', fixed: true });
  await make('repairItem', { unitId: atHome, note: 'Not in the army' });
  const { catalogUnitId, name } = WARRIORS;
  const line = {
    id: 'a',
    catalogUnitId,
    name,
    models: 20,
    ownedUnitId: null,
    points: null,
    regiment: null,
    reinforced: false,
  };
  const armyId = await make('army', { name: 'Dynasty', lines: [line] });

  const { result: id } = await createNote(workspace, { kind: 'tournament', title: 'League', armyId });
  await editChecklistItem(workspace, id, 'get-a', { done: true });
  await make('repairItem', { unitId: fielded });
  expect((await addArmyTasks(workspace, id)).result).toBe(1);
  expect(workspace.store.records.get('note', id)?.checklist.map(({ text, done }) => [text, done])).toEqual([
    ['Get Necron Warriors (4 models)', true],
    ['Finish Necron Warriors (10 models)', false],
    ['Repair Necron Warriors: Snapped barrel', false],
    ['Repair Necron Warriors', false],
  ]);
});

test("a commission's price is read in its own currency, and blank is unpriced", () => {
  const read = (price: string, currency: string) =>
    noteFormSchema.safeParse({ ...note.defaults, kind: 'commission', title: 'Knight', price, currency });
  expect(
    [read('120.50', 'GBP'), read('¥18,000', 'JPY'), read('', 'USD')].map(({ data }) => data?.price),
  ).toEqual([120.5, 18_000, null]);
  expect(read('a lot', 'USD').error?.issues).toMatchObject([{ path: ['price'] }]);
});

test('an edit is tidied, and keeps what synced into the other fields', () => {
  const opened = { ...note.defaults, title: 'Knight', body: 'Hazard stripes', price: 120.5 };
  const typed = noteFormSchema.parse({ ...opened, title: '  Knight   Errant ', price: '120.50' });
  const held = { ...opened, body: 'Chevrons', price: 140 };
  expect(mergeEdits('note', { opened, held, typed })).toMatchObject({
    title: 'Knight Errant',
    body: 'Chevrons',
    price: 140,
  });
});

test('a pasted checklist loses its bullets and blank lines', () => {
  const { items } = checklistFormSchema.parse({ items: '- [ ] Build\r\n\n • Prime\n-1 to hit tokens' });
  expect(items).toEqual(['Build', 'Prime', '-1 to hit tokens']);
});

test.each([
  ['commission', '2027-03-08', false, '2 days overdue'],
  ['commission', '2027-03-08', true, '8 Mar 2027'],
  ['commission', '2027-03-10', false, 'Due today'],
  ['commission', '2027-03-18', false, 'Due 18 Mar 2027'],
  ['tournament', '2027-03-11', false, 'In 1 day'],
  ['tournament', '2027-03-08', false, '8 Mar 2027'],
  ['campaign', '2027-03-08', false, undefined],
] as const)('on 10 March, a %s dated %s (done: %s) reads %j', (kind, dueOn, done, label) => {
  expect(dueOf({ kind, dueOn, done }, '2027-03-10')?.label).toBe(label);
});
