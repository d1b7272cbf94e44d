import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import type { BoxProps } from './box';

export type PressProps = Pick<BoxProps, 'children' | 'role' | 'style' | 'tabIndex' | 'testID'> &
  Pick<PressableProps, 'accessibilityHint' | 'aria-checked' | 'aria-expanded' | 'aria-label'> & {
    /** `wash` tints the control, `spread` tints the nearest positioned box round it, and `fade` dims it. */
    feedback?: 'wash' | 'spread' | 'fade';
    /** The colour of a `wash` or `spread`. */
    tint?: { color: string };
    disabled?: boolean;
    onPress: () => void;
    onLongPress?: () => void;
  };

/** Takes a press, and shows it. */
export function Press({ feedback, tint, style, onPress, children, ...rest }: PressProps): ReactNode {
  const wash = { backgroundColor: tint?.color };
  return (
    <Pressable
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        feedback === 'spread' && styles.unpositioned,
        pressed && feedback === 'wash' && wash,
        pressed && feedback === 'fade' && styles.faded,
      ]}
      {...rest}
    >
      {({ pressed }) => (
        <>
          {pressed && feedback === 'spread' && <View style={[styles.spread, wash]} />}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  unpositioned: { position: 'static' },
  spread: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  faded: { opacity: 0.6 },
});
