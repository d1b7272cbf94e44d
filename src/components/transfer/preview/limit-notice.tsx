import { router } from 'expo-router';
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

/** Takes the place of its children, the way to confirm, while the ticked rows would pass the plan's limit. */
export default function LimitNotice({
  limit,
  rows,
  onTicks,
  children,
}: {
  limit: ImportLimit;
  rows: readonly PlannedRow[];
  onTicks: (ticks: Ticks) => void;
  children: ReactNode;
}): ReactNode {
  const tier = useTier();
  const held = useStoreQuery(({ records }) => usageByLimit(records, RECORD_TYPE_OF[limit]).get(limit) ?? 0);
  const room = Math.max(0, LIMITS[limit][tier] - held);
  const wanted = usesOf(rows);
  if (wanted <= room) return children;
  return (
    <>
      <Text variant="caption" tone="warning" centred testID="notice-limit">
        {describeRefusal({ limit }, tier)} You have {room > 0 ? `room for ${room}` : 'no room left'}, and the
        ticked rows add {formatCount(wanted)}.
      </Text>
      <Cluster>
        <Button
          kind="outlined"
          label={room > 0 ? 'Keep what fits' : 'Untick them'}
          onPress={() => onTicks(ticksThatFit(rows, room))}
          style={styles.half}
          testID="button-fit"
        />
        <Button
          label="See plans"
          icon="plans"
          onPress={() => router.push('/plans')}
          style={styles.half}
          testID="button-see-plans"
        />
      </Cluster>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
