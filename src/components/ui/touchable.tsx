import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles } from '@/hooks/use-colours';
import { pressOnSpace } from '@/platform/space-key';
import { DISABLED_OPACITY } from '@/theme/tokens';

/** The base of every control: a button unless `role` says otherwise, which shows a press and works by keyboard. */
export default function Touchable({
  role = 'button',
  feedback = 'wash',
  style,
  onPress,
  disabled,
  ...rest
}: Omit<PressableProps, 'style' | 'onPress'> & {
  /** `fade` suits a control that has a fill of its own, or is drawn smaller than its target. */
  feedback?: 'wash' | 'fade';
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed, hovered }) => [
        styles.control,
        style,
        hovered && feedback === 'wash' && styles.hover,
        pressed && styles[feedback],
        disabled && styles.disabled,
      ]}
      {...(role !== 'button' && role !== 'link' && !disabled && pressOnSpace(onPress))}
      {...rest}
    />
  );
}

const useStyles = makeStyles((colours) => ({
  // A browser would otherwise place a text caret at every tap, which takes a walk over the page.
  control: { userSelect: 'none' },
  hover: { backgroundColor: colours.hover },
  wash: { backgroundColor: colours.wash },
  fade: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
}));
