import { minorIn } from '@contract/money';
import type { Saved } from '@contract/records/table';
import type { Currency, SpendSource } from '@contract/vocabulary';

import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { monthOf } from '@/lib/dates/days';
import { countMonths, earliestMonth } from '@/lib/dates/months';
import { sortBy } from '@/lib/lists/sort-by';
import { sumBy } from '@/lib/lists/sum-by';
import { totalsBy } from '@/lib/lists/totals-by';
import { splitMinor } from '@/lib/money/split-minor';

export type SpendEntry = Saved<'spendEntry'>;

/** An entry, with its amount in minor units of the user's currency. */
export interface LedgerLine {
  id: string;
  entry: SpendEntry;
  minor: number;
}

/** Latest first. Each entry is converted once, so every total is the sum of the lines that the log shows. */
export function ledgerOf(entries: readonly SpendEntry[], currency: Currency): LedgerLine[] {
  return sortBy(entries, ({ date, createdAt }) => date + createdAt)
    .reverse()
    .map((entry) => ({ id: entry.id, entry, minor: minorIn(currency, entry.amount, entry.currency) }));
}

export function totalOf(lines: readonly LedgerLine[]): number {
  return sumBy(lines, ({ minor }) => minor);
}

export function spentByMonth(lines: readonly LedgerLine[]): Map<string, number> {
  return totalsBy(lines.map(({ entry, minor }) => [monthOf(entry.date), minor]));
}

export interface SpendingSummary {
  month: number;
  year: number;
  allTime: number;
  /** Over every month from the first entry to this one. Pre-orders dated later are left out. */
  monthlyAverage: number;
}

export function summarise(lines: readonly LedgerLine[], today: string): SpendingSummary {
  const months = spentByMonth(lines);
  const thisMonth = monthOf(today);
  const spent = (counts: (month: string) => boolean): number =>
    sumBy(months, ([month, minor]) => (counts(month) ? minor : 0));
  const span = countMonths(earliestMonth(months.keys(), thisMonth), thisMonth);
  return {
    month: months.get(thisMonth) ?? 0,
    year: spent((month) => month.startsWith(today.slice(0, 4))),
    allTime: totalOf(lines),
    monthlyAverage: Math.round(spent((month) => month <= thisMonth) / span),
  };
}

/** A null key is the spending that names none. */
export interface SpendShare<K> {
  key: K | null;
  minor: number;
}

function ranked<K>(amounts: (readonly [K | null, number])[]): SpendShare<K>[] {
  const shares = Array.from(totalsBy(amounts), ([key, minor]) => ({ key, minor }));
  return sortBy(
    shares.filter(({ minor }) => minor > 0),
    ({ key, minor }) => (key === null ? 0 : -minor),
  );
}

export function spentBySource(lines: readonly LedgerLine[]): SpendShare<SpendSource>[] {
  return ranked(lines.map(({ entry, minor }) => [entry.source, minor]));
}

/** An entry counts toward its linked unit's faction, or else is split over the factions of its box. */
export function spentByFaction(
  lines: readonly LedgerLine[],
  units: readonly Pick<OwnedUnit, 'id' | 'factionId'>[],
): SpendShare<string>[] {
  const factionOf = new Map<string | null, string>(units.map(({ id, factionId }) => [id, factionId]));
  return ranked(
    lines.flatMap(({ entry: { unitId, factionShares }, minor }): [string | null, number][] => {
      const linked = factionOf.get(unitId);
      if (linked || factionShares.length === 0) return [[linked ?? null, minor]];
      const parts = splitMinor(
        minor,
        factionShares.map(({ weight }) => weight),
      );
      return factionShares.map(({ factionId }, index) => [factionId, parts[index]]);
    }),
  );
}
