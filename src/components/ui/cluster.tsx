import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, type BoxProps } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

/** A line of tiles, pills or buttons that wraps when short of room. */
export default function Cluster({
  justify = 'start',
  stretch,
  style,
  ...rest
}: BoxProps & {
  justify?: 'start' | 'centre' | 'end' | 'between' | 'around';
  /** Gives the children of a line one height, as tiles need. */
  stretch?: boolean;
}): ReactNode {
  return <Box style={[styles.cluster, styles[justify], stretch && styles.stretch, style]} {...rest} />;
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  stretch: { alignItems: 'stretch' },
  start: { justifyContent: 'flex-start' },
  centre: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  between: { justifyContent: 'space-between' },
  around: { justifyContent: 'space-evenly' },
});
