import { expect, it } from 'vitest';

import { joinedFields, runById } from '@/lib/challenges/runs';

import { saved } from '../../../test/support/saved';
import { NO_REMINDERS } from './choices';
import { dueReminders, planReminders } from './plan';

const squad = (finished, fields = {}) =>
  saved('ownedUnit', 'squad', {
    models: 20,
    stages: { unbuilt: 20 - finished, built: 0, primed: 0, painting: 0, finished },
    finishes: [{ date: '2027-03-01', models: finished }],
    ...fields,
  });
const facts = {
  tier: 'hero',
  settings: { currency: 'GBP', timeZone: 'Europe/London', includeLegacyInStats: false },
  units: [squad(8)],
  sessions: [],
  challenges: [joinedFields(runById('2027-winter-muster'), 'Europe/London')],
  entries: [saved('spendEntry', 'kit', { date: '2027-03-02', amount: 32.5, currency: 'GBP' })],
  goals: [{ month: '2027-03', limit: 50, currency: 'GBP' }],
};
const all = { ...NO_REMINDERS, kinds: ['budget', 'deadline', 'nudge'] };
const NOW = Date.parse('2027-03-20T12:00Z');
const causes = (changed, choices = all) =>
  [...new Set(planReminders({ ...facts, ...changed }, choices, NOW).map(({ kind }) => kind))].sort();

it("plans each reminder once, at the user's hour on both sides of a clock change", () => {
  const plan = planReminders(facts, all, NOW);
  expect(
    plan
      .slice(0, 5)
      .map(({ at, opens, body }) => `${new Date(at).toISOString().slice(5, 16)} ${opens}: ${body}`),
  ).toEqual([
    '03-21T18:00 sessions: 12 models left to finish. Twenty minutes is a start.',
    '03-24T18:00 challenges: 12 models to go by 31 Mar 2027.',
    '03-28T17:00 sessions: 12 models left to finish. Twenty minutes is a start.',
    '03-30T17:00 challenges: 12 models to go by 31 Mar 2027.',
    '03-31T17:00 budget: March 2027: £32.50 of £50.00 spent, £17.50 left.',
  ]);
  expect(plan.find(({ id }) => id === 'budget/2027-04-15')).toMatchObject({
    opens: 'spending',
    body: 'April 2027: £0.00 logged. Anything to add?',
  });
  expect([plan.length, new Set(plan.map(({ id }) => id)).size]).toEqual([15, 15]);
});

it('drops a reminder with its cause', () => {
  expect(causes({ challenges: [] })).toEqual(['budget', 'nudge']);
  expect(causes({ units: [squad(20)] })).toEqual(['budget']);
  expect(causes({ units: [squad(8, { legacy: true })] })).toEqual(['budget', 'deadline']);
  expect(causes({ tier: 'premium' })).toEqual(['budget', 'deadline']);
  expect(causes({}, NO_REMINDERS)).toEqual([]);
});

it('owes a browser only the latest of each cause, once, and none from before it was turned on', () => {
  const due = (moment, shown = {}, choices = all) =>
    dueReminders(facts, choices, Date.parse(moment), shown).map(({ id }) => id);
  expect(due('2027-03-30T20:00Z')).toEqual(['2027-winter-muster/2027-03-30', 'nudge/2027-03-28']);
  expect(due('2027-03-30T20:00Z', { '2027-winter-muster': '2027-03-30' })).toEqual(['nudge/2027-03-28']);
  expect(due('2027-04-01T09:00Z')).toEqual(['nudge/2027-03-28', 'budget/2027-03-31']);
  expect(due('2027-04-01T09:00Z', {}, { ...all, changedAt: Date.parse('2027-04-01') })).toEqual([]);
});
