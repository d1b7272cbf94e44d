import { daysInWeek, millisecondsInWeek } from 'date-fns/constants';

import type { Fields } from '@contract/records/table';
import { hasFeature, type Tier } from '@contract/tiers';

import { challengeProgress, describeAmount } from '@/lib/challenges/progress';
import { runOf } from '@/lib/challenges/runs';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { dayOf, monthOf } from '@/lib/dates/days';
import { dayLabel, monthLabel } from '@/lib/dates/labels';
import { lastDayOf, shiftMonth } from '@/lib/dates/months';
import { momentAt, shiftDay } from '@/lib/dates/wall-clock';
import { sortBy } from '@/lib/lists/sort-by';
import { formatMinor } from '@/lib/money/format-money';
import { minutesByDay, type TimedSession } from '@/lib/sessions/painting-time';
import { budgetsOf, describeLeft, describeSpent } from '@/lib/spending/budget';
import { ledgerOf, type SpendEntry, spentByMonth } from '@/lib/spending/ledger';
import { countUnfinished } from '@/lib/stats/pace';
import { scopeOf } from '@/lib/stats/scope';
import { counted } from '@/lib/text/counted';

import { REMINDER_KINDS, type ReminderChoices, type ReminderKind } from './choices';

const MONTHS_AHEAD = [0, 1, 2];
const WEEKS_AHEAD = 8;
const DAYS_BEFORE_DEADLINE = [7, 1];
/** iOS keeps 64. */
const MOST_SCHEDULED = 60;

export const REMINDER_SCREENS = ['spending', 'budget', 'challenges', 'sessions'] as const;
export type ReminderScreen = (typeof REMINDER_SCREENS)[number];

export interface Reminder {
  /** Its cause and its day, so that planning again gives the same one. */
  id: string;
  kind: ReminderKind;
  cause: string;
  day: string;
  /** In epoch milliseconds. */
  at: number;
  title: string;
  body: string;
  opens: ReminderScreen;
}

export interface ReminderFacts {
  tier: Tier;
  settings: Pick<Fields<'settings'>, 'currency' | 'timeZone' | 'includeLegacyInStats'>;
  units: readonly OwnedUnit[];
  sessions: readonly TimedSession[];
  challenges: readonly Fields<'challenge'>[];
  entries: readonly SpendEntry[];
  goals: readonly Fields<'budgetGoal'>[];
}

type Message = Pick<Reminder, 'cause' | 'title' | 'body' | 'opens'> & { days: string[] };

/** The first day to plan for, and the day that it is. */
interface Span {
  from: string;
  today: string;
}

function checkIns({ settings: { currency }, entries, goals }: ReminderFacts, { from }: Span): Message[] {
  const lines = ledgerOf(entries, currency);
  const budgets = budgetsOf(goals, lines, currency);
  const spent = spentByMonth(lines);
  return MONTHS_AHEAD.map((ahead) => {
    const month = shiftMonth(monthOf(from), ahead);
    const budget = budgets.get(month);
    const standing = budget
      ? `${describeSpent(budget)} spent, ${describeLeft(budget)}.`
      : `${formatMinor(spent.get(month) ?? 0, currency)} logged. Anything to add?`;
    return {
      cause: 'budget',
      days: [`${month}-15`, lastDayOf(month)],
      title: 'Budget check-in',
      body: `${monthLabel(month)}: ${standing}`,
      opens: budget ? 'budget' : 'spending',
    };
  });
}

function deadlines({ challenges, units, sessions, settings }: ReminderFacts, { today }: Span): Message[] {
  const runs = challenges.flatMap((joined) => runOf(joined) ?? []).filter(({ lastDay }) => lastDay >= today);
  const activity = { units, minutesByDay: minutesByDay(sessions, settings.timeZone) };
  return runs.flatMap((run) => {
    const { title, measure, target } = run.challenge;
    const { progress, wonOn } = challengeProgress(run, activity);
    if (wonOn) return [];
    return {
      cause: run.id,
      days: DAYS_BEFORE_DEADLINE.map((days) => shiftDay(run.lastDay, -days)),
      title,
      body: `${describeAmount(measure, target - progress)} to go by ${dayLabel(run.lastDay)}.`,
      opens: 'challenges',
    };
  });
}

function nudges(
  { tier, units, settings }: ReminderFacts,
  { from }: Span,
  { weekday }: ReminderChoices,
): Message[] {
  const unfinished = countUnfinished(scopeOf(units, settings.includeLegacyInStats).units);
  if (unfinished === 0 || !hasFeature(tier, 'weeklyNudge')) return [];
  const untilFirst = (weekday - new Date(from).getUTCDay() + daysInWeek) % daysInWeek;
  return [
    {
      cause: 'nudge',
      days: Array.from({ length: WEEKS_AHEAD }, (_, week) => shiftDay(from, untilFirst + week * daysInWeek)),
      title: 'Time to pick up a brush',
      body: `${counted(unfinished, 'model')} left to finish. Twenty minutes is a start.`,
      opens: 'sessions',
    },
  ];
}

const MESSAGES = { budget: checkIns, deadline: deadlines, nudge: nudges };

/** Every reminder that should be scheduled after `since`, soonest first. Whatever is not here should not be. */
export function planReminders(
  facts: ReminderFacts,
  choices: ReminderChoices,
  now: number,
  since: number = now,
): Reminder[] {
  const { timeZone } = facts.settings;
  const span = { from: dayOf(since, timeZone), today: dayOf(now, timeZone) };
  const reminders = REMINDER_KINDS.filter((kind) => choices.kinds.includes(kind)).flatMap((kind) =>
    MESSAGES[kind](facts, span, choices).flatMap(({ days, ...message }) =>
      days.map((day) => ({
        ...message,
        id: `${message.cause}/${day}`,
        kind,
        day,
        at: momentAt(day, choices.time, timeZone),
      })),
    ),
  );
  return sortBy(reminders, ({ at }) => at)
    .filter(({ at }) => at > since)
    .slice(0, MOST_SCHEDULED);
}

/** For showing inside the app: each cause's latest reminder of the past week, unless `shown` has it on that day or later. */
export function dueReminders(
  facts: ReminderFacts,
  choices: ReminderChoices,
  now: number,
  shown: Record<string, string>,
): Reminder[] {
  const since = Math.max(choices.changedAt, now - millisecondsInWeek);
  const due = planReminders(facts, choices, now, since).filter(
    ({ at, cause, day }) => at <= now && day > (shown[cause] ?? ''),
  );
  return [...new Map(due.map((reminder) => [reminder.cause, reminder])).values()];
}
