import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

import Text from './text';

/** A control under its label, with its error or else its hint beneath. */
export default function Field({
  label,
  hint,
  error,
  children,
}: {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Box style={styles.field}>
      {label ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
