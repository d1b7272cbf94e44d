import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type StageCounts, STAGES } from '@contract/vocabulary';

import { STATUS_LABELS } from '@/constants/labels';
import { formatCount } from '@/lib/text/counted';
import { SPACE } from '@/theme/tokens';

import StageMark from './stage-mark';
import Text from './text';

/** Names the stages of a `StageBar` that hold a model. */
export default function StageLegend({ counts, testID }: { counts: StageCounts; testID?: string }): ReactNode {
  return (
    <View style={styles.legend} testID={testID}>
      {STAGES.filter((stage) => counts[stage] > 0).map((stage) => (
        <View key={stage} style={styles.entry}>
          <StageMark status={stage} />
          <Text variant="caption" tone="muted">
            <Text variant="label">{formatCount(counts[stage])}</Text> {STATUS_LABELS[stage]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
