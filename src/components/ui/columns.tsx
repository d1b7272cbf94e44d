import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasShown } from '@/hooks/use-has-shown';
import { useLayout } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { SIZE, SPACE } from '@/theme/tokens';

/** Two stacks of cards: side by side in a `wide` screen that has the room, else one after the other. */
export default function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const beside = useLayout().screenWidth >= SIZE.content;
  const hasShown = useHasShown();
  return (
    <Box style={[styles.stack, beside && styles.beside]}>
      <Box style={[styles.stack, beside && styles.column]}>{first}</Box>
      <Box style={[styles.stack, beside && styles.column]}>{(beside || hasShown) && second}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  beside: { flexDirection: 'row' },
  column: { flex: 1 },
});
