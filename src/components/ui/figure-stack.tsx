import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLargeText } from '@/hooks/use-layout';
import { SPACE } from '@/theme/tokens';

/** A figure over its note, as a `FigureRow`'s `end`. Moved under the facts, they share a line. */
export default function FigureStack({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useLargeText() ? styles.line : styles.stack, style]} {...rest} />;
}

const styles = StyleSheet.create({
  stack: { alignItems: 'flex-end' },
  line: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
});
