import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Cluster from '@/components/ui/cluster';
import ProgressBar from '@/components/ui/progress-bar';
import Text from '@/components/ui/text';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

/** A bar over how far someone has come and how far is left. */
export default function ProgressLine({
  reached,
  rest,
  ...bar
}: {
  label: string;
  value: number;
  max: number;
  reached: string;
  rest: string;
}): ReactNode {
  return (
    <Box style={styles.line}>
      <ProgressBar tone={bar.value >= bar.max ? 'success' : 'accent'} {...bar} />
      <Cluster justify="between">
        <Text variant="label">{reached}</Text>
        <Text variant="caption" tone="muted">
          {rest}
        </Text>
      </Cluster>
    </Box>
  );
}

const styles = StyleSheet.create({ line: { gap: SPACE.xs } });
