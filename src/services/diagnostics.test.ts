import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';

import { DAYS_KEPT, MOST_INCIDENTS } from '@/lib/diagnostics/incidents';
import { createJournalledStorage } from '@/platform/journalled-storage';
import { createRecord, updateRecords } from '@/repositories/records';

import { MemoryAsyncStorage } from '../../test/support/memory-async-storage';
import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { unreachableError } from './api/api-error';
import { createDiagnostics } from './diagnostics';

function openLog(device = new MemoryAsyncStorage(), now = Date.UTC(2027, 0, 1)) {
  const log = createDiagnostics(() => now);
  log.keepIn(createJournalledStorage(device));
  return { ...log, device, now, incidents: () => log.state.getState().incidents };
}

it('names the field and the record of a failed write', async () => {
  const [log, workspace] = [openLog(), await openWorkspace()];
  const logged = (error) => log.record('write.failed', error);
  log.setScreen('/unit/[id]');
  await createRecord(workspace, 'ownedUnit', { ...WARRIORS, location: 'Loft'.repeat(99) }).catch(logged);
  await updateRecords(workspace, 'ownedUnit', ['gone'], { location: 'Loft' }).catch(logged);

  expect(log.incidents()).toMatchObject([
    { screen: '/unit/[id]', faults: [{ name: 'InvalidRecordError', field: 'location' }] },
    { faults: [{ name: 'MissingRecordError', recordType: 'ownedUnit', recordId: 'gone' }] },
  ]);
  expect(log.device.values.get('diagnostics')).not.toContain('Loft');
});

it('keeps the places in a stack, and no message, address or thrown text', async () => {
  const log = openLog();
  const error = new TypeError('secret\n    at secret.js:1:1', {
    cause: { message: 'secret', code: 'a secret' },
  });
  error.stack = [
    `TypeError: ${error.message}`,
    '    at save (https://secret.example/js/screens-1f.js:10:20)',
    'save@https://secret.example/js/index-2e.js:30:40',
    '    at save (address at index.android.bundle:1:5060)',
    '    at https://app.example/add?q=secret:7:8',
  ].join('\n');
  await log.record('app.crashed', error);
  await log.record('app.crashed', 'secret');

  expect(log.incidents()[0].faults[0].stack).toEqual([
    'screens-1f.js:10:20',
    'index-2e.js:30:40',
    'index.android.bundle:1:5060',
  ]);
  expect(log.device.values.get('diagnostics')).not.toContain('secret');
});

it('counts repeats in one entry, and drops the oldest past its limit', async () => {
  const log = openLog();
  for (let index = 0; index < MOST_INCIDENTS + 5; index++) {
    await log.record('action.failed', { code: `code-${index}` });
    await log.record('sync.failed', { code: unreachableError().code });
  }
  expect(log.incidents()).toHaveLength(MOST_INCIDENTS);
  expect(log.incidents()[0].faults).toEqual([{ code: 'code-6' }]);
  expect(log.incidents().at(-1)).toMatchObject({ event: 'sync.failed', times: MOST_INCIDENTS + 5 });
});

it('outlives a restart, until it is too old or cleared', async () => {
  const { record, clear, device, now } = openLog();
  const keptAfter = async (days) => {
    const later = openLog(device, now + days * millisecondsInDay);
    await later.refresh();
    return [later.incidents().length, device.values.size];
  };
  await record('screen.crashed', new Error());
  expect(await keptAfter(DAYS_KEPT)).toEqual([1, 1]);
  expect(await keptAfter(DAYS_KEPT + 1)).toEqual([0, 0]);

  await record('screen.crashed', new Error());
  await clear();
  expect(await keptAfter(0)).toEqual([0, 0]);
});

it('works on a full device and over a damaged log, and writes once there is room', async () => {
  const log = openLog();
  log.device.values.set('diagnostics', '[{"event":');
  log.device.capacity = 0;
  await log.record('write.failed', new Error());
  expect(log.incidents()).toHaveLength(1);

  log.device.capacity = Infinity;
  await log.refresh();
  expect(JSON.parse(log.device.values.get('diagnostics'))).toMatchObject([
    { event: 'write.failed', times: 1 },
  ]);
});
