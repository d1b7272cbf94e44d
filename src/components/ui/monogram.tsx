import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColours } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { inkOn, withAlpha } from '@/theme/skins';
import { RADIUS, SIZE } from '@/theme/tokens';

import Text from './text';

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (letters[0] + (letters.length > 1 ? letters[letters.length - 1] : '')).toUpperCase();
}

/** The round initials of a faction, an army or a person. `colour` is a #RRGGBB fill. */
export default function Monogram({
  name,
  colour,
  large,
}: {
  name: string;
  colour?: string;
  large?: boolean;
}): ReactNode {
  const colours = useColours();
  const fill = colour
    ? { borderColor: colours.outline, backgroundColor: colour }
    : { borderColor: colours.accent, backgroundColor: withAlpha(colours.accent, 0.16) };
  return (
    <Box aria-hidden style={[styles.disc, large && styles.large, fill]}>
      <Text
        variant={large ? 'title' : 'heading'}
        allowFontScaling={false}
        style={colour ? { color: inkOn(colour) } : null}
      >
        {initialsOf(name)}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
  },
  large: { width: SIZE.header, height: SIZE.header },
});
