import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Stage, type StageCounts, STAGES } from '@contract/vocabulary';

import { STATUS_LABELS } from '@/constants/labels';
import { formatCount } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

import StageMark from './stage-mark';
import Text from './text';

function Entry({ stage, count }: { stage: Stage; count: number }): ReactNode {
  return (
    <Box style={styles.entry}>
      <StageMark status={stage} />
      <Text variant="caption" tone="muted">
        <Text variant="label">{formatCount(count)}</Text> {STATUS_LABELS[stage]}
      </Text>
    </Box>
  );
}

/** Names the stages of a `StageBar` that hold a model. */
export default function StageLegend({ counts, testID }: { counts: StageCounts; testID?: string }): ReactNode {
  return (
    <Box style={styles.legend} testID={testID}>
      {STAGES.filter((stage) => counts[stage] > 0).map((stage) => (
        <Entry key={stage} stage={stage} count={counts[stage]} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
