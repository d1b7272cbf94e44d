import type { ComponentType } from 'react';
import { Text, type TextProps } from 'react-native';

export type WordsProps = Pick<
  TextProps,
  | 'adjustsFontSizeToFit'
  | 'allowFontScaling'
  | 'children'
  | 'maxFontSizeMultiplier'
  | 'numberOfLines'
  | 'role'
  | 'selectable'
  | 'style'
  | 'testID'
> & { 'aria-level'?: number };

export const Words: ComponentType<WordsProps> = Text;
