import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import type { Problem } from '@/lib/armies/validate';
import { Box } from '@/platform/elements/box';
import { ICON, SPACE } from '@/theme/tokens';

export default function ProblemNotes({ problems }: { problems: readonly Problem[] }): ReactNode {
  return problems.map(({ message }) => (
    <Box key={message} style={styles.note} testID="text-problem">
      <Icon name="alert-circle-outline" size={ICON.sm} tone="danger" />
      <Text variant="caption" tone="danger" style={styles.message}>
        {message}
      </Text>
    </Box>
  ));
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACE.xs + SPACE.hair },
  message: { flex: 1 },
});
