import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import GapTiles from '@/components/armies/gap-tiles';
import HeroCard from '@/components/ui/hero-card';
import Notice from '@/components/ui/notice';
import Pill from '@/components/ui/pill';
import { SYSTEM_LABELS } from '@/constants/labels';
import { gapOf } from '@/lib/armies/gap';
import { describePoints } from '@/lib/armies/labels';
import { armyLinesOf, extrasOf, pointsOf } from '@/lib/imports/army-lines';
import type { RosterPlan } from '@/lib/imports/plan-roster';
import { sumBy } from '@/lib/lists/sum-by';
import { ROSTER_FORMAT_LABELS } from '@/lib/rosters/roster';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';

/** A paste that was cut short shows here, before it becomes an army. */
function describeDifference(plan: RosterPlan): string | null {
  const stated = plan.roster.points ?? Infinity;
  const listed = sumBy(plan.rows, pointsOf);
  const { extraPoints } = extrasOf(plan);
  if (listed > stated)
    return `The list states ${counted(stated, 'point')}, but its units add up to ${formatCount(listed)}. Check them below.`;
  return extraPoints > 0
    ? `The total includes ${counted(extraPoints, 'point')} on no known unit, such as a paid lore. The army keeps these as “Other points”.`
    : null;
}

export default function RosterHero({
  plan,
  units,
}: {
  plan: RosterPlan;
  units: readonly Saved<'ownedUnit'>[];
}): ReactNode {
  const { roster, faction, rows } = plan;
  const duplicates = rows.filter(({ state }) => state === 'duplicate').length;
  const difference = describeDifference(plan);
  return (
    <>
      <HeroCard
        title={faction?.name ?? 'Army list'}
        subtitle={joinFacts(SYSTEM_LABELS[roster.system], ROSTER_FORMAT_LABELS[roster.format])}
        pills={
          <>
            {roster.points !== null && <Pill tone="accent" label={describePoints(roster.points)} />}
            <Pill label={counted(rows.length, 'unit')} />
            {duplicates > 0 && <Pill tone="warning" label={counted(duplicates, 'duplicate')} />}
          </>
        }
      />
      <GapTiles gap={gapOf([{ lines: armyLinesOf(rows, units, String) }], units)} />
      {difference && <Notice message={difference} testID="notice-points" />}
    </>
  );
}
