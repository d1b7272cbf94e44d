import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { makeStyles } from '@/hooks/use-colours';
import { Words, type WordsProps } from '@/platform/elements/words';
import { BROWSER_TEXT_SCALE } from '@/platform/text-size';
import type { Tone } from '@/theme/skins';
import { TYPE, type TypeVariant } from '@/theme/typography';

import { allSized, sized } from './sized-type';

export default function Text({
  variant = 'body',
  tone = 'text',
  centred,
  level,
  style,
  ...rest
}: WordsProps & {
  variant?: TypeVariant;
  tone?: Tone | 'onAccent';
  centred?: boolean;
  /** Makes it a heading. A screen's title is level 1, and its sections are level 2. */
  level?: 1 | 2 | 3;
}): ReactNode {
  const tones = useTones();
  const limit = rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? Infinity);
  const type = BROWSER_TEXT_SCALE > limit ? sized(TYPE[variant], limit) : styles[variant];
  return (
    <Words
      role={level && 'heading'}
      aria-level={level}
      style={[type, tones[tone], centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...allSized(TYPE), centred: { textAlign: 'center' } });

const useTones = makeStyles((colours) => ({
  text: { color: colours.text },
  muted: { color: colours.muted },
  accent: { color: colours.accent },
  danger: { color: colours.danger },
  warning: { color: colours.warning },
  success: { color: colours.success },
  onAccent: { color: colours.onAccent },
}));
