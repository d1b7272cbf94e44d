import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { formatCount } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, RADIUS, SIZE } from '@/theme/tokens';

import IconButton from './icon-button';
import Text from './text';

/** A whole number between a minus and a plus, whose test ids end in `-less` and `-more`. */
export default function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  testID,
}: {
  /** The accessible name. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Box role="group" aria-label={label} style={styles.line} testID={testID}>
      <Box style={[styles.line, styles.frame]}>
        <IconButton
          icon="minus"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
          testID={testID && `${testID}-less`}
        />
        <Text variant="strong" centred aria-live="polite" style={styles.value}>
          {formatCount(value)}
        </Text>
        <IconButton
          icon="plus"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
          testID={testID && `${testID}-more`}
        />
      </Box>
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  frame: { borderRadius: RADIUS.round, borderWidth: HAIRLINE, borderColor: colours.border },
  value: { minWidth: SIZE.chip },
}));
