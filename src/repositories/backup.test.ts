import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { RECORD_TYPES } from '@contract/records/table';

import { LAST_BACKUP_NOTE } from '@/lib/backup/backup-age';
import { piecesOf } from '@/lib/files/file';
import { readImport } from '@/lib/imports/read-import';

import { fileOf } from '../../test/support/imports';
import { anyFields } from '../../test/support/record-arbitraries';
import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { backupFile, noteBackupRestored, previewRestore, restoreBackup } from './backup';
import { commit, type Workspace } from './commit';
import { createRecord, deleteRecords, updateRecords } from './records';

async function backUp({ store }: Workspace, pictures?: Map<string, Uint8Array>) {
  const pieces: Uint8Array[] = [];
  const file = backupFile(store, pictures && { read: async (id) => pictures.get(id) ?? null });
  await piecesOf({ title: '', ...file })((piece) => pieces.push(piece));
  return Buffer.concat(pieces);
}

async function preview({ store }: Workspace, content: string | Uint8Array) {
  const reading = await readImport(fileOf(content));
  if (reading.kind !== 'backup') throw new Error(`Read as a ${reading.kind}`);
  return { ...previewRestore(store, reading.backup), pictures: reading.pictures };
}

async function restore(
  workspace: Workspace,
  content: string | Uint8Array,
  written = new Map<string, Uint8Array>(),
) {
  const { items, pictures } = await preview(workspace, content);
  const to = {
    async write(all) {
      for (const [id, { full }] of all) written.set(id, new Uint8Array(await full()));
    },
  };
  return restoreBackup(workspace, items, pictures ? { from: pictures, to } : undefined);
}

const contents = ({ store }: Workspace) =>
  Object.fromEntries(
    RECORD_TYPES.map((type) => [
      type,
      store.records.all(type).map((record) => ({ ...record, updatedAt: null })),
    ]),
  );

it('counts a restored backup as the last one made, unless the device holds more', async () => {
  const text = readFileSync('test/fixtures/backup-format-1.json', 'utf8');
  const backup = JSON.parse(text);
  const [fresh, used] = [await openWorkspace(), await openWorkspace()];
  await createRecord(used, 'ownedUnit', WARRIORS);
  for (const device of [fresh, used]) {
    await restore(device, text);
    await noteBackupRestored(device.store, { ...backup, createdAt: '2020-01-01T00:00:00.000Z' });
  }
  expect(fresh.store.note(LAST_BACKUP_NOTE)).toBe(Date.UTC(2020, 0));
  expect(used.store.note(LAST_BACKUP_NOTE)).toBeUndefined();
});

describe('a backup', () => {
  it('returns every record of every type after a wipe, on the Free plan', async () => {
    const records = fc.record(
      Object.fromEntries(
        RECORD_TYPES.map((type) => [type, fc.array(anyFields(type), { minLength: 1, maxLength: 3 })]),
      ),
    );
    await fc.assert(
      fc.asyncProperty(records, fc.boolean(), async (byType, byDeleting) => {
        const workspace = await openWorkspace();
        await commit(
          workspace,
          (draft) =>
            RECORD_TYPES.forEach((type) => byType[type].forEach((fields) => draft.create(type, fields))),
          'unlimited',
        );
        const before = contents(workspace);
        const file = await backUp(workspace);

        if (!byDeleting) await workspace.store.erase();
        else
          await commit(workspace, (draft) =>
            RECORD_TYPES.forEach((type) => before[type].forEach(({ id }) => draft.remove(type, id))),
          );
        expect(Object.values(contents(workspace)).flat()).toEqual([]);

        await restore(workspace, file);
        expect(contents(await openWorkspace({ device: workspace.device }))).toEqual(before);
        expect((await preview(workspace, file)).items).toEqual([]);
      }),
      { seed: 4, numRuns: 40 },
    );
  });

  it('of format 1 still restores', async () => {
    const workspace = await openWorkspace();
    const file = readFileSync('test/fixtures/backup-format-1.json', 'utf8');
    await restore(workspace, file);
    const restored = contents(workspace);
    expect(Object.values(restored).flat()).toHaveLength(JSON.parse(file).records.length);
    expect(restored.ownedUnit).toMatchObject([
      { name: 'Necron Warriors', stages: { primed: 6, finished: 4 }, tags: ['magnetized'], pricePaid: 32.5 },
    ]);
    expect(restored.army).toMatchObject([{ name: 'Tomb patrol', lines: [{ models: 10, points: 90 }] }]);
  });

  it('previews what it would add and change, writes only what is confirmed, and undoes in one step', async () => {
    const workspace = await openWorkspace();
    const add = async (name: string) =>
      (await createRecord(workspace, 'ownedUnit', { ...WARRIORS, name })).result;
    const [same, edited, deleted] = [await add('Same'), await add('Edited'), await add('Deleted')];
    const file = await backUp(workspace);
    await updateRecords(workspace, 'ownedUnit', [edited], { location: 'Loft', tags: ['printed'] });
    await deleteRecords(workspace, 'ownedUnit', [deleted]);
    const newer = await add('Newer');
    const unit = (id: string) => workspace.store.records.get('ownedUnit', id);
    const [before, untouched, editedAt] = [contents(workspace), unit(same), unit(edited).updatedAt];

    const { items, unchanged } = await preview(workspace, file);
    expect(items).toMatchObject([
      { title: 'Edited', change: 'changed', differences: ['Tags', 'Location: Loft → none'] },
      { title: 'Deleted', change: 'added' },
    ]);
    expect(unchanged).toBe(1);

    const { undo } = await restoreBackup(workspace, items.slice(0, 1));
    expect(unit(edited)).toMatchObject({ location: null, tags: [] });
    expect(unit(edited).updatedAt > editedAt).toBe(true);
    expect([unit(same), unit(deleted), unit(newer)?.name]).toEqual([untouched, undefined, 'Newer']);
    await undo();
    expect(contents(workspace)).toEqual(before);
  });

  it('carries fields and record types from a newer app', async () => {
    const source = await openWorkspace();
    await createRecord(source, 'stashItem', { name: 'Spare arms' });
    const json = JSON.parse(String(await backUp(source)));
    json.records[0].cells.shelf = [1, 'top'];
    json.records.push({ type: 'diorama', id: 'd', cells: { name: [1, 'Last stand'] } });

    const workspace = await openWorkspace();
    const { undo } = await restore(workspace, JSON.stringify(json));
    const saved = async () => JSON.parse(String(await backUp(workspace))).records;
    expect(await saved()).toMatchObject([
      { cells: { shelf: [expect.any(Number), 'top'] } },
      { type: 'diorama', cells: { name: [expect.any(Number), 'Last stand'] } },
    ]);
    await undo();
    expect(await saved()).toEqual([]);
  });

  it.each([
    ['newer version', (text: string) => text.replace('"format":1', '"format":2')],
    ['cut off', (text: string) => text.slice(0, -20)],
    ['damaged at record 1', (text: string) => text.replace('"models":10', '"models":-1')],
    ['damaged at record 1', (text: string) => text.replace('"models":10', '"models":"ten"')],
  ])('is refused whole: %s', async (cause, damage) => {
    const workspace = await openWorkspace();
    await expect(
      restore(workspace, damage(readFileSync('test/fixtures/backup-format-1.json', 'utf8'))),
    ).rejects.toThrow(cause);
    expect(workspace.store.records.everything()).toEqual([]);
  });
});

describe('a backup with photos', () => {
  // The second holds the bytes that end an entry in a zip that is read as a stream.
  const pictures = new Map([
    ['first', new Uint8Array(500).fill(7)],
    ['../second', new TextEncoder().encode('PK\x07\x08 and PK\x03\x04')],
  ]);

  async function archive() {
    const workspace = await openWorkspace();
    await commit(workspace, (draft) => {
      const parentId = draft.create('ownedUnit', WARRIORS);
      for (const id of [...pictures.keys(), 'not-downloaded'])
        draft.put('photo', id, { parentId, takenAt: '2026-05-01T10:00:00.000Z' });
    });
    return backUp(workspace, pictures);
  }

  it('brings back each picture, also after being unpacked and zipped again', async () => {
    const file = await archive();
    for (const content of [file, zipSync({ Backups: unzipSync(file) })]) {
      const [workspace, written] = [await openWorkspace(), new Map()];
      await restore(workspace, content, written);
      expect(written).toEqual(pictures);
      expect(workspace.store.records.all('photo')).toHaveLength(3);
    }
  });

  it('changes nothing when one picture is damaged', async () => {
    const file = await archive();
    file[file.indexOf(' and PK')] ^= 1;
    const [workspace, written] = [await openWorkspace(), new Map()];
    await expect(restore(workspace, file, written)).rejects.toThrow('damaged');
    expect([written.size, workspace.store.records.everything().length]).toEqual([0, 0]);
  });
});
