import type { ReactNode } from 'react';

import Cluster from '@/components/ui/cluster';
import HeroCard from '@/components/ui/hero-card';
import StatTile from '@/components/ui/stat-tile';
import { useToday } from '@/hooks/use-today';
import { monthOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { formatHours } from '@/lib/sessions/durations';
import {
  describeMonths,
  PACE_MONTHS,
  predictBacklog,
  type Prediction,
  recentPace,
  type Totals,
} from '@/lib/stats/pace';
import type { Scope } from '@/lib/stats/scope';

import BacklogChart from './backlog-chart';
import { openUnits } from './open-units';

function verdictOf({ unfinished, months, day }: Prediction): { title: string; subtitle: string } {
  const lately = `the last ${PACE_MONTHS} months`;
  if (months === null)
    return {
      title: 'Not enough data',
      subtitle: `Nothing was finished in ${lately}. A forecast starts with your next finished model.`,
    };
  if (unfinished === 0) return { title: 'No backlog', subtitle: 'Every model that you own is finished.' };
  const end = day ? `is gone by ${dayLabel(day)}` : 'lasts over a century';
  return {
    title: `${describeMonths(months)} to go`,
    subtitle: `At the pace of ${lately}, your backlog ${end}.`,
  };
}

export default function PredictorCard({ scope, minutes }: { scope: Scope; minutes: Totals }): ReactNode {
  const today = useToday();
  const prediction = predictBacklog(scope.units, today);
  return (
    <HeroCard {...verdictOf(prediction)} testID="hero-predictor">
      <Cluster stretch>
        <StatTile
          label="Backlog"
          value={prediction.unfinished}
          note="to finish"
          tone="accent"
          onPress={() => openUnits({ ...scope.filter, backlog: true })}
          testID="tile-backlog"
        />
        <StatTile label="Models" value={Math.round(prediction.perMonth * 10) / 10} note="a month" />
        <StatTile
          label="Painting"
          value={formatHours(Math.round(recentPace(minutes, today)))}
          note="a month"
        />
      </Cluster>
      <BacklogChart units={scope.units} prediction={prediction} thisMonth={monthOf(today)} />
    </HeroCard>
  );
}
