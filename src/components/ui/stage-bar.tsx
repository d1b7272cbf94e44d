import type { ReactNode } from 'react';

import { type StageCounts, STAGES } from '@contract/vocabulary';

import { makeStyles, useColours } from '@/hooks/use-colours';
import { stageFacts } from '@/lib/collection/shown-unit';
import { Box } from '@/platform/elements/box';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

/** Models by stage, from sprue grey to verdigris. With none, it is an empty track. */
export default function StageBar({
  counts,
  thick,
  testID,
}: {
  counts: StageCounts;
  thick?: boolean;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  const { stages } = useColours();
  const held = STAGES.filter((stage) => counts[stage] > 0);
  return (
    <Box
      accessible
      role="img"
      aria-label={stageFacts(counts).join(', ') || 'No models'}
      style={[styles.bar, thick && styles.thick, held.length === 0 && styles.empty]}
      testID={testID}
    >
      {held.map((stage) => (
        <Box
          key={stage}
          style={[styles.segment, { flexGrow: counts[stage], backgroundColor: stages[stage] }]}
        />
      ))}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    gap: SPACE.hair,
    height: SIZE.bar,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  thick: { height: SIZE.bar * 2 },
  empty: { backgroundColor: colours.rule },
  segment: { flexBasis: 0, minWidth: SPACE.xs },
}));
