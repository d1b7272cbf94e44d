import type { ReactNode } from 'react';

import HeroCard from '@/components/ui/hero-card';
import RingGauge from '@/components/ui/ring-gauge';
import StageBar from '@/components/ui/stage-bar';
import StageLegend from '@/components/ui/stage-legend';
import { useLargeText } from '@/hooks/use-layout';
import type { ShownUnit } from '@/lib/collection/shown-unit';
import { percentFinished, tallyOf } from '@/lib/collection/tally';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';

/** How many models some units hold and how far along they are. It reads no store. */
export default function CollectionHero({
  units,
  children,
  testID = 'hero-collection',
}: {
  units: readonly ShownUnit[];
  children?: ReactNode;
  testID?: string;
}): ReactNode {
  const stacked = useLargeText();
  const tally = tallyOf(units);
  const { quantity, models, stages, wishlisted } = tally;
  const left = models - stages.finished;
  const holdings = joinFacts(
    counted(quantity, 'unit'),
    wishlisted > 0 && `${formatCount(wishlisted)} wishlisted`,
  );
  const outlook = left > 0 ? `${formatCount(left)} still to finish` : 'Nothing left to paint';
  return (
    <HeroCard
      title={counted(models, 'model')}
      subtitle={models > 0 ? `${holdings}\n${outlook}` : holdings}
      leading={
        <RingGauge
          label="Finished"
          tone="success"
          inLine={stacked}
          value={stages.finished}
          max={models}
          figure={`${percentFinished(tally)}%`}
        />
      }
      testID={testID}
    >
      <StageBar thick counts={stages} />
      {models > 0 && <StageLegend counts={stages} />}
      {children}
    </HeroCard>
  );
}
