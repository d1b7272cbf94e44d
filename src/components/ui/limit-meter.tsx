import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type LimitName, LIMITS } from '@contract/tiers';

import { useAllowance } from '@/hooks/use-allowance';
import { useTier } from '@/hooks/use-workspace';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

import Button from './button';
import ProgressBar from './progress-bar';
import Text from './text';

const NEARLY_FULL = 0.8;

/** How much of a tier's limit is used. It draws nothing where there is no limit. */
export default function LimitMeter({ limit, held }: { limit: LimitName; held: number }): ReactNode {
  const most = LIMITS[limit][useTier()];
  const words = useAllowance(limit, held);
  if (!words) return null;

  const nearlyFull = held >= most * NEARLY_FULL;
  return (
    <Box style={styles.meter} testID={`meter-${limit}`}>
      <Box style={styles.gauge}>
        <Text variant="caption" tone="muted">
          {words}
        </Text>
        <ProgressBar label={words} value={held} max={most} tone={nearlyFull ? 'warning' : 'accent'} />
      </Box>
      {nearlyFull && <Button kind="text" label="See plans" onPress={() => router.navigate('/plans')} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.xs },
  gauge: { flex: 1, gap: SPACE.xs },
});
