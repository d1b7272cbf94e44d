import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColours } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { Path, Svg } from '@/platform/elements/shapes';
import { type GlyphName, GLYPHS } from '@/theme/glyphs';
import type { Tone } from '@/theme/skins';
import { ICON } from '@/theme/tokens';

export type IconName = GlyphName | keyof typeof MaterialCommunityIcons.glyphMap;

function isGlyph(name: string): name is GlyphName {
  return name in GLYPHS;
}

export function isIconName(name: string): name is IconName {
  return isGlyph(name) || name in MaterialCommunityIcons.glyphMap;
}

/** One of our glyphs, or else a Material Community icon, which costs a 1.3 MB font. Screen readers skip it. */
export default function Icon({
  name,
  size,
  tone = 'accent',
  colour,
}: {
  name: IconName;
  size?: number;
  tone?: Tone | 'onAccent';
  colour?: string;
}): ReactNode {
  const colours = useColours();
  const ink = colour ?? colours[tone];
  const side = size ?? ICON.lg;

  if (!isGlyph(name)) {
    return (
      <Box aria-hidden style={{ width: side, height: side }}>
        <MaterialCommunityIcons name={name} size={side} color={ink} />
      </Box>
    );
  }
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 24 24" style={styles.glyph}>
      <Path
        d={GLYPHS[name]}
        fill="none"
        stroke={ink}
        strokeWidth={side < ICON.md ? 2 : 1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
