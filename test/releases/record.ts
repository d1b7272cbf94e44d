// Records what this release leaves on a device and a server: npx tsx test/releases/record.ts
import { cpSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { RECORD_TYPES } from '@contract/records/table';

import { readImport } from '@/lib/imports/read-import';
import { previewRestore, restoreBackup } from '@/repositories/backup';
import { commit } from '@/repositories/commit';
import { deleteRecords, updateRecords } from '@/repositories/records';
import { moveModels } from '@/repositories/units';
import { createApi } from '@/services/api/client';
import { uploadPicture } from '@/services/api/photo-calls';
import { SyncEngine } from '@/services/sync/sync-engine';

import { type LocalBackend, startLocalBackend } from '../../dev/backend';
import { seedSample } from '../../dev/samples';
import { version } from '../../package.json';
import { withConnection } from '../../server/db/database';
import { openSession } from '../support/device-session';
import { fileOf } from '../support/imports';
import { MemoryAsyncStorage } from '../support/memory-async-storage';
import { twoTone } from '../support/pictures';
import { dumpDatabase } from './dump-database';

const FOLDER = join('test/fixtures/releases', version);
const MOMENT = /^\d{4}-\d\d-\d\dT/;

/** The ids below are those of the backup, which has a record of every type. */
async function fill(workspace) {
  await seedSample(workspace.store, 6);
  const { backup } = await readImport(fileOf(readFileSync('test/fixtures/backup-format-1.json')));
  await restoreBackup(workspace, previewRestore(workspace.store, backup).items);
  await moveModels(workspace, ['warriors'], { to: 'finished' });
  await commit(workspace, (draft) => {
    draft.put('photo', 'display', {
      parentType: 'showcase',
      parentId: 'warriors',
      takenAt: new Date().toISOString(),
    });
    draft.put('stashItem', 'binned', { name: 'Bent banner' });
  });
  await deleteRecords(workspace, 'stashItem', ['binned']);
}

/** Makes what only the server holds, and returns what the API says of it. */
async function socialise(backend: LocalBackend, api, user) {
  const friend = await backend.signIn({ account: 'friend' });
  const friendApi = createApi({ url: backend.url, token: friend.token });
  await friendApi.post('/friends', { code: user.friendCode });
  await api.post(`/friends/${friend.user.id}/accept`, {});
  const loan = await friendApi.post('/borrow', { armyId: 'patrol', toId: user.id });
  await api.patch(`/borrow/${loan.data.id}`, { status: 'accepted' });
  const share = await api.put('/armies/patrol/share', { public: true });
  await uploadPicture(api, 'display', new Blob([await twoTone().toBuffer()]));
  await api.put('/units/warriors/showcase', { audience: 'community', caption: 'Done at last' });

  const paths = [
    '/account',
    '/friends',
    '/borrow',
    '/showcase?wall=community',
    `/shares/${share.data.shareCode}`,
  ];
  const answers = await Promise.all(paths.map(async (path) => [path, (await api.get(path)).data]));
  // The test moves the database's moments up to the present.
  return JSON.parse(JSON.stringify(Object.fromEntries(answers)), (_, value) =>
    MOMENT.test(value) ? undefined : value,
  );
}

async function record(backend: LocalBackend) {
  const device = new MemoryAsyncStorage();
  const session = await openSession(device);
  const { token, user } = await backend.signIn({ account: 'painter', tier: 'hero' });
  await session.signIn({ token, user });
  const workspace = { store: session.state.getState().store, tier: user.tier };
  const api = createApi({ url: backend.url, token });

  await fill(workspace);
  await new SyncEngine({ store: workspace.store, api }).sync();
  const answers = await socialise(backend, api, user);
  await updateRecords(workspace, 'ownedUnit', ['warriors'], { location: 'Not synced yet' });

  const records = Object.fromEntries(RECORD_TYPES.map((type) => [type, workspace.store.records.all(type)]));
  const lacking = RECORD_TYPES.filter((type) => records[type].length === 0);
  if (lacking.length > 0) throw new Error(`Add a record of each of these types: ${lacking.join(', ')}`);
  const files = {
    'device.json': JSON.stringify(Object.fromEntries(device.values), null, 1),
    'database.sql': await withConnection(backend.databaseUrl, dumpDatabase),
    'expected.json': JSON.stringify({ madeAt: new Date(), answers, records }),
  };
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(join(FOLDER, name), text);
  cpSync(backend.context.settings.mediaDir, join(FOLDER, 'media'), { recursive: true });
  console.log(`Recorded ${FOLDER}`);
}

if (existsSync(FOLDER)) throw new Error(`${FOLDER} exists, and a release's fixtures never change.`);
void startLocalBackend().then((backend) => record(backend).finally(backend.stop));
