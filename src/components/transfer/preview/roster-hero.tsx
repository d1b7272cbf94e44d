import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import GapTiles from '@/components/armies/gap-tiles';
import HeroCard from '@/components/ui/hero-card';
import Pill from '@/components/ui/pill';
import { SYSTEM_LABELS } from '@/constants/labels';
import { gapOf } from '@/lib/armies/gap';
import { armyLinesOf } from '@/lib/imports/army-lines';
import type { RosterPlan } from '@/lib/imports/plan-roster';
import { ROSTER_FORMAT_LABELS } from '@/lib/rosters/roster';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';

export default function RosterHero({
  plan,
  units,
}: {
  plan: RosterPlan;
  units: readonly Saved<'ownedUnit'>[];
}): ReactNode {
  const { roster, faction, rows } = plan;
  const duplicates = rows.filter(({ state }) => state === 'duplicate').length;
  return (
    <>
      <HeroCard
        title={faction?.name ?? 'Army list'}
        subtitle={joinFacts(SYSTEM_LABELS[roster.system], ROSTER_FORMAT_LABELS[roster.format])}
        pills={
          <>
            {roster.points !== null && <Pill tone="accent" label={`${formatCount(roster.points)} pts`} />}
            <Pill label={counted(rows.length, 'unit')} />
            {duplicates > 0 && <Pill tone="warning" label={counted(duplicates, 'duplicate')} />}
          </>
        }
      />
      <GapTiles gap={gapOf([{ lines: armyLinesOf(rows, units, String) }], units)} />
    </>
  );
}
