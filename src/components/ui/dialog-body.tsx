import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, SPACE } from '@/theme/tokens';

/** What lies between a dialog's title and its buttons. If it scrolls, it passes under a rule. */
export default function DialogBody({ list, children }: { list?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  if (list) return <Box style={[styles.list, styles.foot, styles.ruled]}>{children}</Box>;

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setNeeded(height)}
      style={[styles.foot, needed > room && styles.ruled]}
      contentContainerStyle={styles.content}
      testID="body-dialog"
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((colours) => ({
  list: { flex: 1, paddingHorizontal: SPACE.xs },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, gap: SPACE.md },
  foot: { borderBottomWidth: HAIRLINE, borderColor: 'transparent' },
  ruled: { borderColor: colours.border },
}));
