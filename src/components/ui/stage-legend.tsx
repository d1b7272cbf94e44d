import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Stage, type StageCounts, STAGES } from '@contract/vocabulary';

import { STATUS_LABELS } from '@/constants/labels';
import { formatCount } from '@/lib/text/counted';
import { SPACE } from '@/theme/tokens';

import StageMark from './stage-mark';
import Text from './text';

function Entry({ stage, count }: { stage: Stage; count: number }): ReactNode {
  return (
    <View style={styles.entry}>
      <StageMark status={stage} />
      <Text variant="caption" tone="muted">
        <Text variant="label">{formatCount(count)}</Text> {STATUS_LABELS[stage]}
      </Text>
    </View>
  );
}

/** Names the stages of a `StageBar` that hold a model. */
export default function StageLegend({ counts, testID }: { counts: StageCounts; testID?: string }): ReactNode {
  return (
    <View style={styles.legend} testID={testID}>
      {STAGES.filter((stage) => counts[stage] > 0).map((stage) => (
        <Entry key={stage} stage={stage} count={counts[stage]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
