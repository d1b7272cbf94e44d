import type { ReactNode } from 'react';

import { type Status, STATUSES } from '@contract/vocabulary';

import StageMark from '@/components/ui/stage-mark';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { STATUS_LABELS } from '@/constants/labels';
import { makeStyles } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';

/** The six statuses as buttons large enough for the hand that is not holding the brush. */
export default function StatusChoices({
  suggested,
  noteOf,
  isPointless,
  onChoose,
}: {
  suggested?: Status;
  noteOf?: (status: Status) => string | undefined;
  isPointless?: (status: Status) => boolean;
  onChoose: (status: Status) => void;
}): ReactNode {
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <Box role="group" aria-label="Move to" style={styles.grid}>
      {STATUSES.map((status) => {
        const note = noteOf?.(status);
        return (
          <Touchable
            key={status}
            disabled={isPointless?.(status)}
            onPress={() => onChoose(status)}
            style={[styles.choice, stacked && styles.stacked, status === suggested && styles.suggested]}
            testID={`button-move-${status}`}
          >
            <StageMark status={status} size={ICON.lg} />
            <Box style={styles.words}>
              <Text variant="strong">{STATUS_LABELS[status]}</Text>
              {note ? (
                <Text variant="caption" tone="muted">
                  {note}
                </Text>
              ) : null}
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.header,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: HAIRLINE,
    borderColor: colours.border,
  },
  stacked: { flexBasis: '100%' },
  suggested: { borderColor: colours.accent, backgroundColor: colours.tile },
  words: { flex: 1 },
}));
