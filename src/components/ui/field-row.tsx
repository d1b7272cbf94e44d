import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTextScale } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

const FIELD_WIDTH = 130;

/** Short fields side by side, at equal widths. */
export default function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: FIELD_WIDTH * useTextScale() };
  return (
    <Box style={styles.row}>
      {Children.map(children, (child) => (child ? <Box style={cell}>{child}</Box> : null))}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
