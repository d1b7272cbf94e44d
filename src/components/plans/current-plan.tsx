import type { ReactNode } from 'react';

import type { User } from '@contract/api/account.schema';
import { LIMITS, TIER_NAMES } from '@contract/tiers';

import Cluster from '@/components/ui/cluster';
import HeroCard from '@/components/ui/hero-card';
import IconTile from '@/components/ui/icon-tile';
import RingGauge from '@/components/ui/ring-gauge';
import { useRecords, useSettings } from '@/hooks/use-records';
import { useUser } from '@/hooks/use-session';
import { useTier } from '@/hooks/use-workspace';
import { countCopies } from '@/lib/collection/tally';
import { dayOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';

function describeTerm(user: User | null, timeZone: string | null): string {
  if (user?.tierSource === 'lifetime') return 'Yours for life';
  if (!user?.tierExpiresAt) return 'Your current plan';
  return `Billed ${user.tierSource} · paid until ${dayLabel(dayOf(user.tierExpiresAt, timeZone))}`;
}

function Allowance({ label, used, max }: { label: string; used: number; max: number }): ReactNode {
  return (
    <RingGauge
      label={label}
      value={Math.min(used, max)}
      max={max}
      figure={String(used)}
      note={`of ${max}`}
      tone={used < max ? 'accent' : 'warning'}
    />
  );
}

function FreeAllowances(): ReactNode {
  const units = useRecords('ownedUnit');
  const armies = useRecords('army');
  const paints = useRecords('paint');
  return (
    <Cluster justify="around">
      <Allowance label="Units" used={countCopies(units)} max={LIMITS.units.free} />
      <Allowance label="Armies" used={armies.length} max={LIMITS.armies.free} />
      <Allowance label="Paints" used={paints.length} max={LIMITS.paints.free} />
    </Cluster>
  );
}

export default function CurrentPlan(): ReactNode {
  const tier = useTier();
  const term = describeTerm(useUser(), useSettings().timeZone);
  return (
    <HeroCard
      title={TIER_NAMES[tier]}
      subtitle={term}
      leading={<IconTile icon="plans" />}
      testID="card-current-plan"
    >
      {tier === 'free' && <FreeAllowances />}
    </HeroCard>
  );
}
