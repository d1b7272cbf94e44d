import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { makeStyles } from '@/hooks/use-colours';
import type { Tone } from '@/theme/skins';
import { TYPE, type TypeVariant } from '@/theme/typography';

export default function Text({
  variant = 'body',
  tone = 'text',
  centred,
  level,
  style,
  ...rest
}: TextProps & {
  variant?: TypeVariant;
  tone?: Tone | 'onAccent';
  centred?: boolean;
  /** Makes it a heading. A screen's title is level 1, and its sections are level 2. */
  level?: 1 | 2 | 3;
}): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      style={[styles[variant], tones[tone], centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' } });

const useTones = makeStyles((colours) => ({
  text: { color: colours.text },
  muted: { color: colours.muted },
  accent: { color: colours.accent },
  danger: { color: colours.danger },
  warning: { color: colours.warning },
  success: { color: colours.success },
  onAccent: { color: colours.onAccent },
}));
