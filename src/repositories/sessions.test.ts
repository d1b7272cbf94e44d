import { expect, test } from 'vitest';

import { startingProgress } from '@contract/records/unit-progress';

import { minutesSince } from '@/lib/sessions/durations';
import { minutesByDay } from '@/lib/sessions/painting-time';
import { NO_SUBJECT, sessionFormSchema, sessionValues } from '@/lib/sessions/session-form';

import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { createRecord, deleteRecords, updateRecords, updateSettings } from './records';
import { saveSession, startTimer } from './sessions';

const ZONE = 'America/New_York';

test.each([
  ['midnight', '2027-01-09T23:30-05:00', '2027-01-10T00:45-05:00', { '2027-01-09': 30, '2027-01-10': 45 }],
  ['the clocks going forward', '2027-03-14T01:30-05:00', '2027-03-14T03:30-04:00', { '2027-03-14': 60 }],
  ['the clocks going back', '2027-11-07T01:45-04:00', '2027-11-07T01:15-05:00', { '2027-11-07': 30 }],
])('a timer runs through a restart and %s', async (_, start, stop, expected) => {
  const first = await openWorkspace({ clock: () => Date.parse(start) });
  await startTimer(first, NO_SUBJECT);
  first.store.close();

  const clock = () => Date.parse(stop);
  const restarted = await openWorkspace({ device: first.device, clock });
  await expect(startTimer(restarted, NO_SUBJECT)).rejects.toThrow('already running');
  const [running] = restarted.store.records.where('session', 'endedAt', null);
  const stopped = { ...running, minutes: minutesSince(running.startedAt, clock()) };
  await saveSession(
    restarted,
    running.id,
    sessionFormSchema(stopped, ZONE, clock).parse(sessionValues(stopped, ZONE)),
  );

  const sessions = restarted.store.records.all('session');
  expect(sessions).toMatchObject([{ endedAt: new Date(stop).toISOString() }]);
  expect(Object.fromEntries(minutesByDay(sessions, ZONE))).toEqual(expected);
});

test('a form keeps what another device changed while it was open', async () => {
  const workspace = await openWorkspace({ clock: () => Date.parse('2027-02-10T12:00Z') });
  const { result: id } = await startTimer(workspace, NO_SUBJECT);
  const held = () => workspace.store.records.get('session', id);
  const stopped = { ...NO_SUBJECT, startedAt: held().startedAt, minutes: 30, note: '', advances: {} };
  await updateRecords(workspace, 'session', [id], { note: 'Capes' });
  await saveSession(workspace, id, stopped, stopped);
  expect(held()).toMatchObject({ note: 'Capes', endedAt: '2027-02-10T12:30:00.000Z' });

  const opened = held();
  await saveSession(workspace, id, { ...stopped, note: 'Capes', minutes: 45 });
  await saveSession(workspace, id, { ...stopped, note: 'Bases' }, opened);
  expect(held()).toMatchObject({ note: 'Bases', minutes: 45, endedAt: '2027-02-10T12:45:00.000Z' });
});

test("a session moves a project's models one stage each, on the day it ended, and is undone whole", async () => {
  const workspace = await openWorkspace({ tier: 'premium', clock: () => Date.parse('2027-02-10T12:00Z') });
  const { records } = workspace.store;
  await updateSettings(workspace, { timeZone: ZONE });
  const ids: string[] = [];
  for (const status of ['primed', 'primed', 'primed', 'painting'] as const) {
    ids.push(
      (await createRecord(workspace, 'ownedUnit', { ...WARRIORS, ...startingProgress(status, 10) })).result,
    );
  }
  const { result: projectId } = await createRecord(workspace, 'project', { name: 'Phalanx', unitIds: ids });
  await deleteRecords(workspace, 'ownedUnit', [ids[0]]);
  const { result: id } = await startTimer(workspace, { unitId: null, projectId });
  const units = () => ids.slice(1).map((unitId) => records.get('ownedUnit', unitId));

  const log = { startedAt: '2027-02-01T02:00:00.000Z', minutes: 90, unitId: null, projectId, note: '' };
  const { undo } = await saveSession(workspace, id, { ...log, advances: { primed: 13, painting: 4 } });
  expect(units()).toMatchObject([
    { stages: { painting: 10 } },
    { stages: { primed: 7, painting: 3 } },
    { stages: { painting: 6 }, finishes: [{ date: '2027-01-31', models: 4 }] },
  ]);

  await undo();
  expect(units()).toMatchObject([{ stages: { primed: 10 } }, { stages: { primed: 10 } }, { finishes: [] }]);
  expect(records.get('session', id)).toMatchObject({ endedAt: null, minutes: 0 });
});
