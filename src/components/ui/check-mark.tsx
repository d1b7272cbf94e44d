import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { ICON, RADIUS } from '@/theme/tokens';

import Icon from './icon';

/** The picture of a checkbox or radio. The control around it carries the role and the state. */
export default function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.box, round && styles.round, checked && styles.checked]}>
      {checked && <Icon name="check" size={ICON.sm} tone="onAccent" />}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  box: {
    width: ICON.md,
    height: ICON.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.mark,
    borderWidth: 1.5,
    borderColor: colours.muted,
  },
  round: { borderRadius: RADIUS.round },
  checked: { backgroundColor: colours.accent, borderColor: colours.accent },
}));
