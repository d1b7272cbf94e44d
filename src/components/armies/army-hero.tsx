import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import RoleCounters from '@/components/collection/role-counters';
import Cluster from '@/components/ui/cluster';
import HeroCard from '@/components/ui/hero-card';
import Monogram from '@/components/ui/monogram';
import RingGauge from '@/components/ui/ring-gauge';
import StageLegend from '@/components/ui/stage-legend';
import { describeAllegiance, describeFinished } from '@/lib/armies/labels';
import type { ArmySheet } from '@/lib/armies/sheet';
import { formatCount } from '@/lib/text/counted';

import MusterBar from './muster-bar';

export default function ArmyHero({
  sheet,
  colour,
  badge,
}: {
  sheet: ArmySheet;
  colour?: string;
  badge?: ReactNode;
}): ReactNode {
  const { name, models, missing, stages, completion, points, pointsLimit, roles } = sheet;
  const limit = pointsLimit ?? points;
  return (
    <HeroCard
      title={name}
      subtitle={describeAllegiance(sheet)}
      leading={<Monogram name={name} colour={colour} large />}
      pills={badge}
      testID="card-army"
    >
      <Cluster justify="around" style={styles.gauges}>
        <RingGauge
          label="Points"
          value={points}
          max={limit}
          figure={formatCount(points)}
          note={pointsLimit === null ? 'No limit' : `of ${formatCount(pointsLimit)}`}
          tone={points > limit ? 'danger' : 'accent'}
          testID="gauge-points"
        />
        <RingGauge
          label="Owned"
          value={models - missing}
          max={models}
          note={`${formatCount(models - missing)}/${formatCount(models)}`}
          tone="muted"
          testID="gauge-owned"
        />
        <RingGauge
          label="Complete"
          value={stages.finished}
          max={models}
          figure={`${completion}%`}
          note={describeFinished(sheet)}
          tone="success"
          testID="gauge-completion"
        />
      </Cluster>
      {models > 0 && <MusterBar stages={stages} missing={missing} thick />}
      {models > missing && <StageLegend counts={stages} />}
      <RoleCounters
        counters={roles.map(({ role, units }) => ({ role, owned: units, target: 0 }))}
        colour={colour}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ gauges: { alignItems: 'flex-start' } });
