import { NO_MODELS } from '@contract/records/unit-progress';

import { boughtByDay, finishedByDay } from '@/lib/collection/by-day';
import { isOwned, type OwnedUnit, unitName } from '@/lib/collection/shown-unit';
import { percentFinished, type Tally, tallyOf } from '@/lib/collection/tally';
import { monthLabel } from '@/lib/dates/labels';
import { daysOf, lastDayOf } from '@/lib/dates/months';
import { sortBy } from '@/lib/lists/sort-by';
import { sumBy } from '@/lib/lists/sum-by';
import { totalsBy } from '@/lib/lists/totals-by';
import { formatHours } from '@/lib/sessions/durations';
import { counted } from '@/lib/text/counted';

import { byMonth, type Totals } from './pace';

interface RecapDay {
  minutes: number;
  finished: number;
}

/** One month's painting. It is made to be shared, so it holds no price, place or note. */
export interface Recap {
  month: string;
  days: RecapDay[];
  finished: number;
  bought: number;
  minutes: number;
  /** Days with a session or a finish. */
  activeDays: number;
  /** What was finished, by name, most models first. */
  honours: { name: string; models: number }[];
  /** The collection at the month's end. */
  collection: Tally;
}

function honoursOf(units: readonly OwnedUnit[], month: string): Recap['honours'] {
  const finishes = units.flatMap((unit) =>
    unit.finishes
      .filter(({ date }) => date?.startsWith(month))
      .map(({ models }) => [unitName(unit), models] as const),
  );
  return sortBy(totalsBy(finishes), ([, models]) => -models).map(([name, models]) => ({ name, models }));
}

/** Only finishes are dated, so whatever was unfinished then reads as Unbuilt. */
function tallyAtEndOf(units: readonly OwnedUnit[], month: string): Tally {
  const end = lastDayOf(month);
  const isBy = (day: string | null): boolean => day === null || day <= end;
  return tallyOf(
    units
      .filter(
        ({ acquiredOn, finishes }) => isBy(acquiredOn) || finishes.some(({ date }) => date && isBy(date)),
      )
      .filter(isOwned)
      .map(({ status, quantity, models, finishes }) => {
        const finished = sumBy(finishes, (finish) => (isBy(finish.date) ? finish.models : 0));
        return { status, quantity, stages: { ...NO_MODELS, unbuilt: models - finished, finished } };
      }),
  );
}

export function recapOf(
  units: readonly OwnedUnit[],
  minutesByDay: Totals,
  month: string,
  thisMonth: string,
): Recap {
  const finishes = finishedByDay(units);
  const days = daysOf(month).map((day) => ({
    minutes: minutesByDay.get(day) ?? 0,
    finished: finishes.get(day) ?? 0,
  }));
  return {
    month,
    days,
    finished: sumBy(days, ({ finished }) => finished),
    bought: byMonth(boughtByDay(units)).get(month) ?? 0,
    minutes: sumBy(days, ({ minutes }) => minutes),
    activeDays: days.filter(({ minutes, finished }) => minutes + finished > 0).length,
    honours: honoursOf(units, month),
    collection: month < thisMonth ? tallyAtEndOf(units, month) : tallyOf(units),
  };
}

export const HONOURS_SHOWN = 3;

/** The card in words. */
export function describeRecap(recap: Recap): string {
  const honours = recap.honours.slice(0, HONOURS_SHOWN).map(({ name, models }) => `${models} × ${name}`);
  return [
    `${monthLabel(recap.month)}: ${counted(recap.finished, 'model')} finished`,
    ...honours,
    `${formatHours(recap.minutes)} painted`,
    counted(recap.activeDays, 'hobby day'),
    `${counted(recap.bought, 'model')} bought`,
    `collection ${percentFinished(recap.collection)}% finished`,
  ].join(', ');
}
