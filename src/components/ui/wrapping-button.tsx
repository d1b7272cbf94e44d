import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, useColours } from '@/hooks/use-colours';
import type { Tone } from '@/theme/skins';
import { HAIRLINE, SIZE, SPACE } from '@/theme/tokens';

import type { IconName } from './icon';
import Text from './text';
import Touchable from './touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner and takes no second press. */
  busy?: boolean;
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** `Button` at large text. Paper's cuts its label at one line; this one wraps, and gives its icon's room to the words. */
export default function WrappingButton({
  label,
  onPress,
  kind = 'filled',
  destructive,
  disabled,
  busy,
  accessibleName,
  style,
  testID,
  ink = destructive ? 'danger' : 'accent',
  mark,
}: ButtonProps & { ink?: Tone; mark?: (colour: string) => ReactNode }): ReactNode {
  const colours = useColours();
  const styles = useStyles();
  const tone = kind === 'filled' ? 'onAccent' : ink;
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={busy}
      feedback="fade"
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, kind === 'filled' ? { backgroundColor: colours[ink] } : styles[kind], style]}
      testID={testID}
    >
      {busy ? <ActivityIndicator aria-hidden color={colours[tone]} /> : mark?.(colours[tone])}
      <Text variant="strong" tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: SIZE.header / 2,
  },
  outlined: { borderWidth: HAIRLINE, borderColor: colours.border },
  text: { paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
}));
