import type { ReactNode } from 'react';

import { countModels } from '@contract/records/unit-progress';
import type { StageCounts } from '@contract/vocabulary';

import StageBar from '@/components/ui/stage-bar';
import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, RADIUS, SIZE, SPACE } from '@/theme/tokens';

/** A stage bar that starts with a dashed outline for the models that are not owned. */
export default function MusterBar({
  stages,
  missing,
  thick,
}: {
  stages: StageCounts;
  missing: number;
  thick?: boolean;
}): ReactNode {
  const styles = useStyles();
  const owned = countModels(stages);
  if (missing === 0) return <StageBar counts={stages} thick={thick} />;
  return (
    <Box style={[styles.bar, thick && styles.thick]}>
      <Box style={[styles.part, styles.missing, { flexGrow: missing }]} />
      {owned > 0 && (
        <Box style={[styles.part, { flexGrow: owned }]}>
          <StageBar counts={stages} thick={thick} />
        </Box>
      )}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: { flexDirection: 'row', gap: SPACE.hair, height: SIZE.bar },
  thick: { height: SIZE.bar * 2 },
  part: { flexBasis: 0, minWidth: SPACE.md },
  missing: {
    borderWidth: HAIRLINE,
    borderStyle: 'dashed',
    borderRadius: RADIUS.round,
    borderColor: colours.stages.wishlist,
  },
}));
