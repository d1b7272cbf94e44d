import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeRefusal, LIMITS } from '@contract/tiers';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import Text from '@/components/ui/text';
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
    <Cluster justify="end" testID="notice-limit">
      <Text variant="caption" tone="warning" style={styles.message}>
        {describeRefusal({ limit }, tier)} You have room for {room}, and the ticked rows add{' '}
        {formatCount(wanted)}.
      </Text>
      <Button
        kind="outlined"
        label={room > 0 ? 'Keep what fits' : 'Untick them'}
        onPress={() => onTicks(ticksThatFit(rows, room))}
        testID="button-fit"
      />
    </Cluster>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' } });
