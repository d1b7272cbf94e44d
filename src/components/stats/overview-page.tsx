import type { ReactNode } from 'react';

import DonutChart from '@/components/charts/donut-chart';
import CollectionHero from '@/components/collection/collection-hero';
import Columns from '@/components/ui/columns';
import Section from '@/components/ui/section';
import StageMark from '@/components/ui/stage-mark';
import Text from '@/components/ui/text';
import { STATUS_LABELS, SYSTEM_LABELS } from '@/constants/labels';
import { useColours } from '@/hooks/use-colours';
import { useFeature } from '@/hooks/use-workspace';
import { sumBy } from '@/lib/lists/sum-by';
import { modelsByStage, ownedBy, type StatusShare, unitsByStatus } from '@/lib/stats/breakdowns';
import type { Scope } from '@/lib/stats/scope';
import { formatCount } from '@/lib/text/counted';

import GroupRows from './group-rows';
import { openUnits } from './open-units';
import RepairCallout from './repair-callout';

function StatusChart({ shares, noun }: { shares: StatusShare[]; noun: string }): ReactNode {
  const { stages } = useColours();
  const opens = useFeature('advancedStats');
  const total = sumBy(shares, ({ count }) => count);
  return (
    <DonutChart
      total={formatCount(total)}
      caption={total === 1 ? noun : `${noun}s`}
      slices={shares.map(({ status, count, filter }) => ({
        key: status,
        label: STATUS_LABELS[status],
        value: count,
        figure: formatCount(count),
        colour: stages[status],
        hollow: status === 'wishlist',
        mark: <StageMark status={status} />,
        onPress: opens ? () => openUnits(filter) : undefined,
      }))}
      testID={`chart-${noun}s`}
    />
  );
}

/** What every tier sees. */
export default function OverviewPage({ scope }: { scope: Scope }): ReactNode {
  const systems = ownedBy(scope, 'system');
  return (
    <Columns
      first={
        <>
          <CollectionHero units={scope.units} testID="hero-stats" />
          <RepairCallout scope={scope} />
          <Section title="Models by stage" icon="stats">
            <StatusChart shares={modelsByStage(scope)} noun="model" />
          </Section>
        </>
      }
      second={
        <>
          <Section title="Units by status" icon="collection">
            <StatusChart shares={unitsByStatus(scope)} noun="unit" />
            <Text variant="caption" tone="muted">
              A unit takes the stage of its least advanced model.
            </Text>
          </Section>
          {systems.length > 1 && (
            <Section title="By system" icon="armies" ruled>
              <GroupRows groups={systems} titleOf={(system) => SYSTEM_LABELS[system]} />
            </Section>
          )}
        </>
      }
    />
  );
}
