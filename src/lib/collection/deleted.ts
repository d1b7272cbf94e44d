import { millisecondsInDay } from 'date-fns/constants';

import { DELETED_DAYS_KEPT, recordKey } from '@contract/envelope';
import { keysOf } from '@contract/keys-of';
import { RECORD_TABLE, type RecordType, type Saved } from '@contract/records/table';

import { SYSTEM_LABELS } from '@/constants/labels';
import { factionName } from '@/lib/catalogue/factions';
import { dayOf } from '@/lib/dates/days';
import { dayLabel, monthLabel } from '@/lib/dates/labels';
import { sortBy } from '@/lib/lists/sort-by';
import { formatAmount } from '@/lib/money/format-money';
import { formatMinutes } from '@/lib/sessions/durations';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';
import { fitName } from '@/lib/text/tidy';

import { sizeFacts, unitName } from './shown-unit';

/** The others are preferences, which nobody looks for once they are gone. */
export type DeletableType = Exclude<RecordType, 'roleTarget' | 'taughtBarcode' | 'settings'>;

interface Description {
  title: string;
  facts?: string;
}

const DESCRIPTIONS: { [T in DeletableType]: (record: Saved<T>, timeZone: string | null) => Description } = {
  ownedUnit: (unit) => ({
    title: unitName(unit),
    facts: joinFacts(factionName(unit.factionId), sizeFacts(unit), unit.location),
  }),
  army: ({ name, system, lines }) => ({
    title: name,
    facts: joinFacts(SYSTEM_LABELS[system], counted(lines.length, 'unit')),
  }),
  photo: ({ takenAt }, timeZone) => ({ title: `Photo from ${dayLabel(dayOf(takenAt, timeZone))}` }),
  paint: ({ name, brand, range }) => ({ title: name, facts: joinFacts(brand, range) }),
  recipe: ({ steps }) => ({ title: `Recipe of ${counted(steps.length, 'step')}` }),
  stashItem: ({ name, qty }) => ({ title: name, facts: `Quantity ${formatCount(qty)}` }),
  project: ({ name, unitIds }) => ({ title: name, facts: counted(unitIds.length, 'unit') }),
  session: ({ startedAt, minutes }, timeZone) => ({
    title: `Session on ${dayLabel(dayOf(startedAt, timeZone))}`,
    facts: formatMinutes(minutes),
  }),
  repairItem: ({ note }) => ({ title: fitName(note) || 'Repair' }),
  note: ({ title, client }) => ({ title, facts: client }),
  challenge: ({ title }) => ({ title }),
  spendEntry: ({ title, amount, currency, date }) => ({
    title: title || 'Purchase',
    facts: joinFacts(formatAmount(amount, currency), dayLabel(date)),
  }),
  budgetGoal: ({ month, limit, currency }) => ({
    title: `Budget for ${monthLabel(month)}`,
    facts: formatAmount(limit, currency),
  }),
};

export const DELETABLE_TYPES = keysOf(DESCRIPTIONS);

export function describeRecord<T extends DeletableType>(
  type: T,
  record: Saved<T>,
  timeZone: string | null,
): Description {
  return DESCRIPTIONS[type](record, timeZone);
}

export interface DeletedRecord<T extends DeletableType = DeletableType> {
  key: string;
  type: T;
  record: Saved<T>;
  /** The record that it only shows with. */
  parent: { type: string; id: string } | undefined;
  daysLeft: number;
}

/** Those that can still come back at `now`, last deleted first, and a batch by title. */
export function listDeleted<T extends DeletableType>(
  type: T,
  records: readonly Saved<T>[],
  now: number,
): DeletedRecord<T>[] {
  const ageOf = ({ updatedAt }: Saved<T>): number => now - Date.parse(updatedAt);
  const byTitle = sortBy(records, (record) => describeRecord(type, record, null).title);
  return sortBy(byTitle, ageOf)
    .map((record) => ({
      key: recordKey({ type, id: record.id }),
      type,
      record,
      parent: RECORD_TABLE[type].parent?.(record),
      daysLeft: DELETED_DAYS_KEPT - Math.floor(Math.max(0, ageOf(record)) / millisecondsInDay),
    }))
    .filter(({ daysLeft }) => daysLeft > 0);
}
