import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/platform/elements/box';
import { HAIRLINE, SPACE } from '@/theme/tokens';

/** Rows with a rule between each. Every row draws the rule above it, and this clips the first. */
export default function RowGroup({
  bleed,
  children,
}: {
  /** Lines the rows' text up with that of a padded section or dialog. */
  bleed?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Box style={[styles.clip, bleed && styles.bleed]}>
      <Box style={styles.rows}>{children}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  bleed: { marginHorizontal: -SPACE.md },
  rows: { marginTop: -HAIRLINE },
});
