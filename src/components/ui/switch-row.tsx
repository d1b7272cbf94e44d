import type { ComponentProps, ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';

import Row from './row';

/** The whole row is the switch. Its track is only drawn, since a control may not hold another. */
export default function SwitchRow({
  value,
  onChange,
  ...row
}: Omit<ComponentProps<typeof Row>, 'checked' | 'onPress' | 'role' | 'end'> & {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <Box style={[styles.track, value && styles.trackOn]}>
          <Box style={[styles.thumb, value && styles.thumbOn]} />
        </Box>
      }
      {...row}
    />
  );
}

const useStyles = makeStyles((colours) => ({
  track: {
    width: SIZE.target,
    padding: SPACE.hair,
    borderRadius: RADIUS.round,
    borderWidth: HAIRLINE,
    borderColor: colours.outline,
    backgroundColor: colours.tile,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colours.accent, backgroundColor: colours.accent },
  thumb: {
    width: ICON.md,
    height: ICON.md,
    borderRadius: RADIUS.round,
    backgroundColor: colours.muted,
    transform: [{ scale: 0.7 }],
  },
  thumbOn: { backgroundColor: colours.onAccent, transform: [{ scale: 1 }] },
}));
