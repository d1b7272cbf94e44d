import { millisecondsInDay } from 'date-fns/constants';
import { rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';

import { INPUT_LIMITS } from '@contract/input-limits';

import { purgeExpired } from '@/db/purge-expired';
import { readImport } from '@/lib/imports/read-import';
import { backupFile, previewRestore, restoreBackup } from '@/repositories/backup';
import { createRecord, deleteRecords } from '@/repositories/records';

import { testBackend } from '../../../test/support/backend';
import { fileOf } from '../../../test/support/imports';
import { openLibrary, picked, twoTone } from '../../../test/support/pictures';
import { openWorkspace, WARRIORS } from '../../../test/support/workspace';
import { unreachableError } from '../api/api-error';
import { createApi } from '../api/client';
import { fetchStoredPhotoIds } from '../api/photo-calls';
import { startAfresh } from '../sync/cursor';
import { SyncEngine } from '../sync/sync-engine';
import { addEach } from './add-photos';
import { dueUploads, queuedUploads, refusedUploads } from './upload-queue';
import { startUploader } from './uploader';

vi.mock('@/lib/async/backoff', () => ({ backoffMs: () => 5 }));

const backend = await testBackend();
const JPEG = await twoTone().toBuffer();
const soon = (read) => expect.poll(read, { timeout: 20_000 });

async function device(who?, tier = 'free') {
  const workspace = await openWorkspace({ tier });
  const { store } = workspace;
  const api = who ? createApi({ url: backend.url, token: who.token }) : null;
  const { files, library } = openLibrary(store, api);
  const { result: unitId } = await createRecord(workspace, 'ownedUnit', WARRIORS);
  return {
    ...workspace,
    api,
    files,
    library,
    unitId,
    add: (photo = picked(JPEG), parentType = 'documentation') =>
      library.add(workspace, { parentType, parentId: unitId }, photo),
    ids: () => store.records.all('photo').map(({ id }) => id),
    held: async () => [
      ...(await files.list(store.space, 'full')),
      ...(await files.list(store.space, 'thumbnail')),
    ],
    sync: () => new SyncEngine({ store, api }).sync(),
    upload() {
      const uploader = startUploader({ store, files, api });
      onTestFinished(uploader.stop);
      return uploader;
    },
  };
}

it('shrinks all but showcase photos, and dates none in the future', async () => {
  const { add, store } = await device(null, 'hero');
  const large = await twoTone(2000, 1000).toBuffer();
  await add(picked(large, { takenAt: Date.UTC(2020, 0) }), 'unit');
  await add(picked(large, { takenAt: Date.UTC(3000, 0) }), 'showcase');
  const [[unit], [showcase]] = ['unit', 'showcase'].map((kind) =>
    store.records.where('photo', 'parentType', kind),
  );
  expect(unit).toMatchObject({ width: 1600, height: 800, takenAt: '2020-01-01T00:00:00.000Z' });
  expect(showcase).toMatchObject({ width: 2000, height: 1000, takenAt: showcase.createdAt });
});

it('passes over bad files, stops at the cap, and keeps no picture without a record', async () => {
  const { add, held, ids, store } = await device();
  const bad = [
    picked(Buffer.from('A list')),
    picked(JPEG, { bytes: INPUT_LIMITS.photoBytes + 1 }),
    picked(JPEG, { width: 11_000, height: 10_001 }),
  ];
  const { added, unreadable, failure } = await addEach(
    [...bad, ...Array(12).fill(picked(JPEG))],
    (photo) => add(photo),
    new AbortController().signal,
  );
  expect(unreadable.map(({ reason }) => reason).join()).toMatch(/not a picture.*30 MB.*110 megapixels/);
  expect([added.length, failure.refusal]).toEqual([10, { limit: 'documentationPhotos' }]);
  await expect(add(picked(JPEG), 'unit')).rejects.toMatchObject({ refusal: { feature: 'photos' } });
  expect((await held()).sort()).toEqual(ids().sort());
  expect(queuedUploads(store)).toHaveLength(10);
});

it('keeps no record when the device has no room for its picture', async () => {
  const { add, files, ids } = await device();
  vi.spyOn(files, 'write').mockRejectedValue(new Error('ENOSPC'));
  await expect(add()).rejects.toThrow('Free some space');
  expect(ids()).toEqual([]);
});

it("keeps a deleted unit's pictures until it is purged", async () => {
  const phone = await device();
  await phone.add();
  await phone.library.read(phone.ids()[0], 'thumbnail');
  await deleteRecords(phone, 'ownedUnit', [phone.unitId]);
  for (const [days, pictures] of [
    [29, 2],
    [31, 0],
  ]) {
    await purgeExpired(phone.store, Date.now() + days * millisecondsInDay);
    await phone.library.sweep();
    expect(await phone.held()).toHaveLength(pictures);
  }
});

it('retries a failed upload until a second device can fetch it', async () => {
  const who = await backend.signIn();
  const [phone, tablet] = await Promise.all([device(who), device(who)]);
  const sending = vi.spyOn(phone.api, 'postForm').mockRejectedValue(unreachableError());
  phone.upload();
  await phone.add();
  expect(dueUploads(phone.store)).toEqual([]);
  await phone.sync();
  await soon(() => sending.mock.calls.length).toBeGreaterThan(2);
  const [id] = phone.ids();
  expect([dueUploads(phone.store), await tablet.library.read(id)]).toEqual([[{ id }], null]);

  sending.mockRestore();
  await soon(() => queuedUploads(phone.store)).toEqual([]);
  expect((await sharp(await tablet.library.read(id, 'thumbnail')).metadata()).width).toBe(64);
  expect(await tablet.held()).toEqual([id]);
});

it('uploads again what the server has lost, on an audit and after a fresh start', async () => {
  const who = await backend.signIn();
  const phone = await device(who);
  await phone.add();
  const uploader = phone.upload();
  for (const prompt of [phone.sync, uploader.audit, () => startAfresh(phone.store).then(phone.sync)]) {
    rmSync(path.join(backend.context.settings.mediaDir, who.user.id), { recursive: true, force: true });
    await prompt();
    await soon(async () => [await fetchStoredPhotoIds(phone.api), queuedUploads(phone.store)]).toEqual([
      phone.ids(),
      [],
    ]);
  }
});

it('sets aside a restored picture that the server refuses, and sends the rest', async () => {
  const phone = await device(await backend.signIn());
  const { result: id } = await createRecord(phone, 'photo', {
    parentId: phone.unitId,
    takenAt: '2026-05-01T12:00:00.000Z',
  });
  await phone.library.write(new Map([[id, { full: async () => Buffer.from('Damaged') }]]));
  await phone.add();
  await phone.sync();
  phone.upload();
  await soon(() => dueUploads(phone.store)).toEqual([]);
  expect(refusedUploads(phone.store)).toEqual([{ id, refusal: expect.stringContaining('damaged') }]);
  expect(await fetchStoredPhotoIds(phone.api)).toHaveLength(1);
});

it('carries the thumbnails that it has in a backup, and makes a damaged one again', async () => {
  const [old, fresh] = [await device(), await device()];
  for (let added = 0; added < 3; added++) await old.add();
  const [shown, damaged, unseen] = old.ids();
  for (const [id, text] of [
    [shown, 'Sound'],
    [damaged, 'Rotten'],
  ]) {
    await old.files.write({ space: old.store.space, id, size: 'thumbnail' }, Buffer.from(text));
  }
  const pieces = [];
  await backupFile(old.store, old.library).content((piece) => pieces.push(piece));
  const file = Buffer.concat(pieces);
  file[file.indexOf('Rotten')] ^= 1;

  const { backup, pictures } = await readImport(fileOf(file));
  await restoreBackup(fresh, previewRestore(fresh.store, backup).items, {
    from: pictures,
    to: fresh.library,
  });
  const held = await Promise.all([shown, damaged, unseen].map(fresh.library.readHeldThumbnail));
  expect(held).toEqual([Buffer.from('Sound'), null, null]);
  expect((await sharp(await fresh.library.read(damaged, 'thumbnail')).metadata()).format).toBe('jpeg');
  expect(queuedUploads(fresh.store)).toHaveLength(3);
});
