import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import CurrencyRow from '@/components/settings/currency-row';
import Cluster from '@/components/ui/cluster';
import HeroCard from '@/components/ui/hero-card';
import StatTile from '@/components/ui/stat-tile';
import type { Ledger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { monthOf } from '@/lib/dates/days';
import { monthLabel } from '@/lib/dates/labels';
import { formatMinor, formatMinorRounded } from '@/lib/money/format-money';
import { describeLeft } from '@/lib/spending/budget';
import { summarise } from '@/lib/spending/ledger';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

import BudgetGauge from './budget-gauge';

export default function SpendingHero({
  ledger: { lines, budgets, currency },
}: {
  ledger: Ledger;
}): ReactNode {
  const today = useToday();
  const { month, year, allTime, monthlyAverage } = summarise(lines, today);
  const budget = budgets.get(monthOf(today));
  const period = `Spent in ${monthLabel(monthOf(today))}`;
  return (
    <HeroCard
      title={formatMinor(month, currency)}
      subtitle={budget ? `${period}\n${describeLeft(budget)}` : period}
      leading={budget && <BudgetGauge budget={budget} />}
      testID="hero-spending"
    >
      {lines.length > 0 && (
        <Cluster stretch>
          <StatTile label="This year" value={formatMinorRounded(year, currency)} />
          <StatTile label="Per month" value={formatMinorRounded(monthlyAverage, currency)} />
          <StatTile label="All time" value={formatMinorRounded(allTime, currency)} />
        </Cluster>
      )}
      <Box style={styles.foot}>
        <CurrencyRow />
      </Box>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ foot: { marginHorizontal: -SPACE.md, marginBottom: -SPACE.md } });
