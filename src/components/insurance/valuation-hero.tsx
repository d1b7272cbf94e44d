import type { ReactNode } from 'react';

import Cluster from '@/components/ui/cluster';
import HeroCard from '@/components/ui/hero-card';
import IconTile from '@/components/ui/icon-tile';
import Pill from '@/components/ui/pill';
import ProgressBar from '@/components/ui/progress-bar';
import StatTile from '@/components/ui/stat-tile';
import Text from '@/components/ui/text';
import { formatMinor, formatMinorRounded } from '@/lib/money/format-money';
import { counted, formatCount } from '@/lib/text/counted';
import { copiesIn, SOURCE_DATES, type Valuation } from '@/lib/valuation/valuation';

export default function ValuationHero({ valuation }: { valuation: Valuation }): ReactNode {
  const { currency, lines, minor, estimatedMinor, documentedMinor, documented, undocumented, unpriced } =
    valuation;
  const pills = (estimatedMinor > 0 || unpriced.length > 0) && (
    <>
      {estimatedMinor > 0 && <Pill label={`${formatMinorRounded(estimatedMinor, currency)} estimated`} />}
      {unpriced.length > 0 && <Pill label={`${formatCount(copiesIn(unpriced))} unpriced`} tone="warning" />}
    </>
  );
  return (
    <HeroCard
      title={formatMinor(minor, currency)}
      subtitle={`${counted(copiesIn(lines), 'unit')} at list price`}
      leading={<IconTile icon="insurance" />}
      pills={pills}
      testID="hero-valuation"
    >
      <ProgressBar
        label="Share of the value that has photos"
        value={documentedMinor}
        max={minor}
        tone="success"
      />
      <Cluster stretch>
        <StatTile
          label="With photos"
          value={formatMinorRounded(documentedMinor, currency)}
          note={counted(copiesIn(documented), 'unit')}
          tone="success"
          testID="tile-documented"
        />
        <StatTile
          label="With no photo"
          value={formatMinorRounded(minor - documentedMinor, currency)}
          note={counted(copiesIn(undocumented), 'unit')}
          testID="tile-undocumented"
        />
      </Cluster>
      <Text variant="caption" tone="muted">
        {SOURCE_DATES}
      </Text>
    </HeroCard>
  );
}
