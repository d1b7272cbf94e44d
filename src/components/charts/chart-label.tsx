import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { useColours } from '@/hooks/use-colours';
import type { Tone } from '@/theme/skins';
import { TYPE, type TypeVariant } from '@/theme/typography';

/** Text in a drawing, centred on `x` unless `textAnchor` says otherwise. `y` is its baseline. */
export default function ChartLabel({
  variant = 'caption',
  tone = 'muted',
  textScale = 1,
  ...text
}: TextProps & { variant?: TypeVariant; tone?: Tone; textScale?: number }): ReactNode {
  const { fontFamily, fontSize } = TYPE[variant];
  return (
    <Text
      fontFamily={fontFamily}
      fontSize={fontSize * textScale}
      fill={useColours()[tone]}
      textAnchor="middle"
      {...text}
    />
  );
}
