import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColours } from '@/hooks/use-colours';
import { SPACE } from '@/theme/tokens';

export default function Loading({ label = 'Loading' }: { label?: string }): ReactNode {
  const colours = useColours();
  return (
    <ActivityIndicator
      size="large"
      color={colours.accent}
      aria-label={label}
      style={styles.spinner}
      testID="spinner-loading"
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xxl } });
