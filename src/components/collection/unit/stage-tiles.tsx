import type { ReactNode } from 'react';

import { type Stage, type StageCounts, STAGES } from '@contract/vocabulary';

import StageMark from '@/components/ui/stage-mark';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { STATUS_LABELS } from '@/constants/labels';
import { makeStyles } from '@/hooks/use-colours';
import { formatCount } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, RADIUS, SIZE, SPACE } from '@/theme/tokens';

/** Models by stage. A stage that holds some is a button that moves them. */
export default function StageTiles({
  counts,
  onPress,
}: {
  counts: StageCounts;
  onPress: (stage: Stage) => void;
}): ReactNode {
  const styles = useStyles();

  function renderTile(stage: Stage): ReactNode {
    const holdsModels = counts[stage] > 0;
    const tone = holdsModels ? 'text' : 'muted';
    const testID = `tile-stage-${stage}`;
    const content = (
      <>
        <StageMark status={stage} />
        <Text variant="title" tone={tone}>
          {formatCount(counts[stage])}
        </Text>
        <Text variant="caption" tone={tone}>
          {STATUS_LABELS[stage]}
        </Text>
      </>
    );
    return holdsModels ? (
      <Touchable
        key={stage}
        accessibilityHint="Moves these models"
        onPress={() => onPress(stage)}
        style={[styles.tile, styles.filled]}
        testID={testID}
      >
        {content}
      </Touchable>
    ) : (
      <Box key={stage} accessible style={styles.tile} testID={testID}>
        {content}
      </Box>
    );
  }

  return <Box style={styles.tiles}>{STAGES.map(renderTile)}</Box>;
}

const useStyles = makeStyles((colours) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: SIZE.target + SPACE.sm,
    paddingHorizontal: SPACE.hair,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    borderWidth: HAIRLINE,
    borderColor: colours.rule,
  },
  filled: { borderColor: colours.border, backgroundColor: colours.tile },
}));
