import { type ReactNode, useState } from 'react';

import { fromMinor } from '@contract/money';
import type { Currency, SpendSource } from '@contract/vocabulary';

import type { Series } from '@/components/charts/chart-table';
import ColumnChart from '@/components/charts/column-chart';
import DonutChart from '@/components/charts/donut-chart';
import PeriodSwitch from '@/components/charts/period-switch';
import Columns from '@/components/ui/columns';
import FirstSyncNotice from '@/components/ui/records/first-sync-notice';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { SOURCE_LABELS } from '@/constants/spend-sources';
import { RATES_DATE } from '@/data/rates';
import { useColours } from '@/hooks/use-colours';
import { type Ledger, useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { monthsIn, type Period } from '@/lib/charts/periods';
import { monthOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { formatAmount, formatMinorRounded } from '@/lib/money/format-money';
import { type LedgerLine, spentByMonth, spentBySource, totalOf } from '@/lib/spending/ledger';
import { formatCount } from '@/lib/text/counted';

import FactionSpending from './faction-spending';

function MonthChart({
  ledger: { lines, budgets, currency },
  months,
}: {
  ledger: Ledger;
  months: string[];
}): ReactNode {
  const { accent, stages } = useColours();
  const amounts = (minors: Iterable<[string, number]>): Map<string, number> =>
    new Map(Array.from(minors, ([month, minor]) => [month, fromMinor(minor, currency)]));
  const limits = months.flatMap((month) => budgets.get(month) ?? []);
  const spent: Series = { label: 'Spent', colour: accent, values: amounts(spentByMonth(lines)) };
  const budget: Series = {
    label: 'Budget',
    colour: stages.finished,
    draw: 'mark',
    values: amounts(limits.map(({ id, limit }) => [id, limit])),
  };
  return (
    <ColumnChart
      axis={currency}
      months={months}
      series={limits.length > 0 ? [spent, budget] : [spent]}
      format={(amount) => formatCount(Math.round(amount))}
      describe={(amount) => formatAmount(amount, currency)}
      empty="Log a purchase in these months, and it shows here."
      testID="chart-spending"
    />
  );
}

function SourceChart({ lines, currency }: { lines: LedgerLine[]; currency: Currency }): ReactNode {
  const { border, stages } = useColours();
  const inks: Record<SpendSource, string> = {
    publisher: stages.primed,
    'local store': stages.finished,
    'auction site': stages.built,
    trade: stages.painting,
    other: stages.unbuilt,
  };
  return (
    <DonutChart
      total={formatCount(Math.round(fromMinor(totalOf(lines), currency)))}
      caption={currency}
      slices={spentBySource(lines).map(({ key, minor }) => ({
        key: key?.replace(' ', '-') ?? 'none',
        label: key ? SOURCE_LABELS[key] : 'No source',
        value: minor,
        figure: formatMinorRounded(minor, currency),
        colour: key ? inks[key] : border,
      }))}
      testID="chart-sources"
    />
  );
}

export default function SpendingCharts(): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const [period, setPeriod] = useState<Period>(12);
  const { currency } = ledger;
  const months = monthsIn(period, monthOf(today), spentByMonth(ledger.lines).keys());
  const charted = new Set(months);
  const lines = ledger.lines.filter(({ entry, minor }) => minor > 0 && charted.has(monthOf(entry.date)));
  return (
    <>
      <FirstSyncNotice />
      <Columns
        first={
          <>
            <PeriodSwitch value={period} onChange={setPeriod} />
            <Section title="By month" icon="calendar">
              <MonthChart ledger={ledger} months={months} />
            </Section>
            {lines.length > 0 && (
              <Section title="By source" icon="tag-outline">
                <SourceChart lines={lines} currency={currency} />
              </Section>
            )}
          </>
        }
        second={<FactionSpending lines={lines} currency={currency} />}
      />
      <Text variant="caption" tone="muted" centred>
        In {currency}, at the exchange rates of {dayLabel(RATES_DATE)}.
      </Text>
    </>
  );
}
