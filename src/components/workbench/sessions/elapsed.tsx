import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Text from '@/components/ui/text';
import { useElapsed } from '@/hooks/use-timer';

/** The one part that redraws each second. */
export default function Elapsed({
  since,
  ...text
}: ComponentProps<typeof Text> & { since: string }): ReactNode {
  return (
    <Text role="timer" tone="accent" style={styles.digits} {...text}>
      {useElapsed(since)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
