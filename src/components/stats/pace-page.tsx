import { minutesInHour } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';

import type { Series } from '@/components/charts/chart-table';
import ColumnChart from '@/components/charts/column-chart';
import PeriodSwitch from '@/components/charts/period-switch';
import Columns from '@/components/ui/columns';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import { useColours } from '@/hooks/use-colours';
import { useToday } from '@/hooks/use-today';
import { monthsIn, type Period } from '@/lib/charts/periods';
import { boughtByDay, finishedByDay } from '@/lib/collection/by-day';
import { monthOf } from '@/lib/dates/days';
import { sumBy } from '@/lib/lists/sum-by';
import { formatMinutes } from '@/lib/sessions/durations';
import { byMonth, type Totals } from '@/lib/stats/pace';
import type { Scope } from '@/lib/stats/scope';
import { counted, formatCount } from '@/lib/text/counted';

import { openUnits } from './open-units';
import PredictorCard from './predictor-card';
import { useMinutesIn } from './use-minutes-in';

const IN_MODELS = {
  axis: 'Models',
  format: formatCount,
  describe: (models: number): string => counted(models, 'model'),
};

function HoursSection({ months, minutes }: { months: string[]; minutes: Totals }): ReactNode {
  const { stages } = useColours();
  const values = new Map(Array.from(minutes, ([month, spent]) => [month, spent / minutesInHour]));
  return (
    <Section title="Hours a month" icon="timer-outline">
      <ColumnChart
        axis="Hours"
        months={months}
        series={[{ label: 'Painted', colour: stages.painting, values }]}
        format={(hours) => formatCount(Number(hours.toFixed(hours < 1 ? 1 : 0)))}
        describe={(hours) => formatMinutes(Math.round(hours * minutesInHour))}
        empty="Time a session in Workbench, and your hours show here."
        testID="chart-hours"
      />
    </Section>
  );
}

function BalanceSection({
  months,
  finished,
  bought,
}: {
  months: string[];
  finished: Series;
  bought: Series;
}): ReactNode {
  const [done, added] = [finished, bought].map(({ values }) =>
    sumBy(months, (month) => values.get(month) ?? 0),
  );
  const lead = `${counted(Math.abs(done - added), 'model')} ${done > added ? 'ahead of' : 'behind'}`;
  return (
    <Section title="Finished against bought" icon="package-variant-closed" testID="section-balance">
      {done + added > 0 && (
        <Text tone="muted">
          {formatCount(done)} finished and {formatCount(added)} bought: your brush is{' '}
          <Text variant="strong" tone={done >= added ? 'success' : 'accent'}>
            {done === added ? 'level with' : lead}
          </Text>{' '}
          your shopping.
        </Text>
      )}
      <ColumnChart
        months={months}
        series={[finished, bought]}
        empty="Nothing was bought or finished in these months."
        testID="chart-balance"
        {...IN_MODELS}
      />
      <Text variant="caption" tone="muted">
        A unit counts as bought on its Acquired date, and in no month if that is “long ago”. Select units in
        Collection to date many at once.
      </Text>
    </Section>
  );
}

export default function PacePage({ scope }: { scope: Scope }): ReactNode {
  const { accent, stages } = useColours();
  const today = useToday();
  const minutes = useMinutesIn(scope);
  const [period, setPeriod] = useState<Period>(12);
  const finished: Series = {
    label: 'Finished',
    colour: stages.finished,
    values: byMonth(finishedByDay(scope.units)),
    onOpen: (finishedIn) => openUnits({ ...scope.filter, finishedIn }),
  };
  const bought: Series = {
    label: 'Bought',
    colour: accent,
    draw: 'down',
    values: byMonth(boughtByDay(scope.units)),
    onOpen: (acquiredIn) => openUnits({ ...scope.filter, acquiredIn }),
  };
  const painted = byMonth(minutes);
  const months = monthsIn(
    period,
    monthOf(today),
    [finished.values, bought.values, painted].flatMap((values) => [...values.keys()]),
  );

  return (
    <Columns
      first={
        <>
          <PredictorCard scope={scope} minutes={minutes} />
          <PeriodSwitch value={period} onChange={setPeriod} />
          <Section title="Models a month" icon="check-circle-outline">
            <ColumnChart
              months={months}
              series={[finished]}
              empty="Move a model to Finished, and it shows here."
              testID="chart-finished"
              {...IN_MODELS}
            />
          </Section>
        </>
      }
      second={
        <>
          <HoursSection months={months} minutes={painted} />
          <BalanceSection months={months} finished={finished} bought={bought} />
        </>
      }
    />
  );
}
