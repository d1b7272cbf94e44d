import type { ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import type { Tone } from '@/theme/skins';
import { HAIRLINE, RADIUS, SIZE } from '@/theme/tokens';

import Icon, { type IconName } from './icon';
import Touchable from './touchable';

export default function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  outlined,
  disabled,
  testID,
}: {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone | 'onAccent';
  outlined?: boolean;
  disabled?: boolean;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, outlined && styles.outlined]}
      testID={testID}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: HAIRLINE, borderColor: colours.border },
}));
