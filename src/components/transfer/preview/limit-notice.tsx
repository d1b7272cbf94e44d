import type { ReactNode } from 'react';

import { describeRefusal, LIMITS } from '@contract/tiers';

import Notice from '@/components/ui/notice';
import { useStoreQuery } from '@/hooks/use-records';
import { useTier } from '@/hooks/use-workspace';
import { type PlannedRow, type Ticks, ticksThatFit, usesOf } from '@/lib/imports/plan';
import { formatCount } from '@/lib/text/counted';
import { usageByLimit } from '@/repositories/check-limits';

const RECORD_TYPE_OF = { units: 'ownedUnit', paints: 'paint' } as const;
export type ImportLimit = keyof typeof RECORD_TYPE_OF;

export default function LimitNotice({
  limit,
  rows,
  onTicks,
}: {
  limit: ImportLimit;
  rows: readonly PlannedRow[];
  onTicks: (ticks: Ticks) => void;
}): ReactNode {
  const tier = useTier();
  const held = useStoreQuery(({ records }) => usageByLimit(records, RECORD_TYPE_OF[limit]).get(limit) ?? 0);
  const room = Math.max(0, LIMITS[limit][tier] - held);
  const wanted = usesOf(rows);
  if (wanted <= room) return null;
  return (
    <Notice
      tone="warning"
      message={`${describeRefusal({ limit }, tier)} You have room for ${room}, and the ticked rows add ${formatCount(wanted)}. Untick some, or upgrade.`}
      action={{
        label: 'Keep what fits',
        onPress: () => onTicks(ticksThatFit(rows, room)),
        testID: 'button-fit',
      }}
      testID="notice-limit"
    />
  );
}
