import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { Press, type PressProps } from '@/platform/elements/press';
import { DISABLED_OPACITY } from '@/theme/tokens';

/**
 * The base of every control: a button unless `role` says otherwise, which shows a press and works by keyboard.
 * `fade` suits a control that has a fill of its own, or is drawn smaller than its target.
 */
export default function Touchable({
  role = 'button',
  feedback = 'wash',
  style,
  ...rest
}: Omit<PressProps, 'tint'>): ReactNode {
  const styles = useStyles();
  return (
    <Press
      role={role}
      feedback={feedback}
      tint={styles.tint}
      style={[style, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const useStyles = makeStyles((colours) => ({
  tint: { color: colours.wash },
  disabled: { opacity: DISABLED_OPACITY },
}));
