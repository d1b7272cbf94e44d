import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import type { Option } from './option';
import Text from './text';
import Touchable from './touchable';

/** Switches between two to four views. Each segment's test id is the group's, then its value. */
export default function SegmentedSwitch<V extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
}: {
  /** The accessible name. */
  label: string;
  options: readonly Option<V>[];
  value: V;
  onChange: (value: NoInfer<V>) => void;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  const wraps = useLargeText();
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      style={[styles.track, wraps && styles.wrapping]}
      testID={testID}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            feedback="fade"
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !wraps && styles.equal]}
            testID={testID && `${testID}-${option.value}`}
          >
            <Box style={[styles.face, wraps && styles.padded, chosen && styles.chosen]}>
              <Text variant="strong" tone={chosen ? 'onAccent' : 'muted'} centred>
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    borderWidth: HAIRLINE,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  wrapping: { flexWrap: 'wrap', borderRadius: RADIUS.panel + SPACE.xs },
  equal: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.target,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  face: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.round },
  padded: { paddingHorizontal: SPACE.sm },
  chosen: { backgroundColor: colours.accent },
}));
