import { expect, test } from 'vitest';

import { startingProgress } from '@contract/records/unit-progress';
import type { Tier } from '@contract/tiers';

import { achievementStandings } from '@/lib/challenges/achievements';
import { challengeBoard } from '@/lib/challenges/board';
import { featsOf } from '@/lib/challenges/feats';
import { challengeProgress } from '@/lib/challenges/progress';
import { deadlineOf, runById, runsAfter, runsOn } from '@/lib/challenges/runs';
import { shiftDay } from '@/lib/dates/wall-clock';
import { minutesByDay } from '@/lib/sessions/painting-time';
import { NO_SUBJECT } from '@/lib/sessions/session-form';

import { openWorkspace, WARRIORS } from '../../test/support/workspace';
import { joinChallenge } from './challenges';
import { createRecord, updateSettings } from './records';
import { saveSession } from './sessions';
import { moveModels } from './units';

async function painter(tier: Tier = 'free') {
  let today = '2027-01-10';
  const workspace = await openWorkspace({ tier, clock: () => Date.parse(`${today}T12:00Z`) });
  await updateSettings(workspace, { timeZone: 'UTC' });
  const { records } = workspace.store;
  const hobby = () => ({
    units: records.all('ownedUnit'),
    sessions: records.all('session'),
    minutesByDay: minutesByDay(records.all('session'), 'UTC'),
    repairs: records.all('repairItem'),
    paints: records.all('paint'),
    challenges: records.all('challenge'),
  });
  return {
    workspace,
    hobby,
    goTo: (day: string) => (today = day),
    add: async (fields = {}) =>
      (await createRecord(workspace, 'ownedUnit', { ...WARRIORS, ...fields })).result,
    progress: (id: string) => challengeProgress(runById(id)!, hobby()),
    earned: () =>
      achievementStandings(featsOf(hobby())).flatMap(({ title, earned }) => (earned ? title : [])),
  };
}

test('every day has exactly one free challenge, and lists the whole library once', () => {
  for (let day = '2027-12-30'; day < '2029-01-02'; day = shiftDay(day, 1)) {
    expect(runsOn(day).filter(({ challenge }) => challenge.free)).toHaveLength(1);
    const listed = [...runsOn(day), ...runsAfter(day)].map(({ challenge }) => challenge.id);
    expect([listed.length, new Set(listed).size]).toEqual([20, 20]);
  }
});

test("a deadline is the end of the user's own day", () => {
  const leapFebruary = runById('2028-close-ranks')!;
  expect(deadlineOf(leapFebruary, 'Pacific/Auckland')).toBe('2028-02-29T10:59:59.999Z');
  expect(deadlineOf(runById('2027-winter-muster')!, 'America/Los_Angeles')).toBe('2027-04-01T06:59:59.999Z');
  expect(['2027-unknown', 'winter-muster', ''].map(runById)).toEqual([undefined, undefined, undefined]);
});

test('finishes win a challenge, and moving a model back retracts the win and its achievements', async () => {
  const { workspace, goTo, add, progress, earned } = await painter();
  await joinChallenge(workspace, '2027-winter-muster');
  const [first, second] = [await add(), await add()];
  await moveModels(workspace, [first], { to: 'finished' });
  goTo('2027-02-03');
  await moveModels(workspace, [second], { to: 'finished' });
  expect(progress('2027-winter-muster')).toEqual({ progress: 20, wonOn: '2027-02-03' });
  expect(earned()).toEqual(['Off the Sprue', 'First Colours', 'Oath Kept']);

  await moveModels(workspace, [first], { to: 'painting', count: 1 });
  expect(progress('2027-winter-muster')).toEqual({ progress: 19, wonOn: null });
  expect(earned()).not.toContain('Oath Kept');
});

test('only dated finishes of the right kind, within the run, count', async () => {
  const { workspace, goTo, add, progress } = await painter();
  await add({ role: 'character', ...startingProgress('finished', 10) });
  const [squads, leaders] = [await add({ quantity: 2 }), await add({ role: 'character', models: 3 })];
  goTo('2027-04-30');
  await moveModels(workspace, [leaders], { to: 'finished', count: 1 });
  goTo('2027-05-31');
  await moveModels(workspace, [leaders], { to: 'finished', count: 1 });
  await moveModels(workspace, [squads], { to: 'finished' });

  const runs = [
    '2027-high-command',
    '2027-great-thaw',
    '2027-spring-offensive',
    '2027-cut-and-shut',
    '2028-great-thaw',
  ];
  expect(runs.map((id) => progress(id).progress)).toEqual([1, 12, 2, 0, 0]);
});

test('painting time counts up to the deadline', async () => {
  const { workspace, goTo, progress } = await painter();
  goTo('2027-10-02');
  await saveSession(workspace, undefined, {
    ...NO_SUBJECT,
    startedAt: '2027-09-30T23:15:00Z',
    minutes: 120,
    note: '',
    advances: {},
  });
  const runs = ['2027-summer-campaign', '2027-back-to-the-bench', '2027-lamplight-vigil'];
  expect(runs.map((id) => progress(id).progress)).toEqual([45, 1, 1]);
});

test("a free user joins each season's free challenge, even after leaving Hero, and no other", async () => {
  const { workspace: hero, goTo, hobby } = await painter('hero');
  const free = { ...hero, tier: 'free' as const };
  await joinChallenge(hero, '2027-fresh-resolve');
  await expect(joinChallenge(free, '2027-long-nights')).rejects.toMatchObject({
    refusal: { feature: 'challengeLibrary' },
  });
  await expect(joinChallenge(free, '2027-spring-offensive')).rejects.toThrow('not running');
  await joinChallenge(free, '2027-winter-muster');
  goTo('2027-04-01');
  await joinChallenge(free, '2027-spring-offensive');

  const board = challengeBoard(hobby().challenges, hobby(), '2027-04-01');
  const at = (place: string) => board.filter((entry) => entry.place === place).map(({ run }) => run.id);
  expect(at('joined')).toEqual(['2027-spring-offensive']);
  expect(at('open')).toEqual(['2027-great-thaw', '2027-cut-and-shut']);
  expect(at('past')).toEqual(['2027-winter-muster', '2027-fresh-resolve']);
});
