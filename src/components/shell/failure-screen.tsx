import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import ShareDiagnosticsButton from '@/components/help/share-diagnostics-button';
import ErrorPanel from '@/components/ui/error-panel';
import { pageStyles } from '@/components/ui/page-styles';
import Text from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-colours';
import { SIZE, SPACE } from '@/theme/tokens';

/** Fills the window when the app itself cannot be drawn. */
export default function FailureScreen(panel: ComponentProps<typeof ErrorPanel>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={[pageStyles.column, styles.content]}>
      <Text variant="display" tone="accent" level={1} centred>
        Sprueborn
      </Text>
      <ErrorPanel {...panel} />
      <ShareDiagnosticsButton />
    </ScrollView>
  );
}

const useStyles = makeStyles((colours) => ({
  page: { backgroundColor: colours.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg, paddingVertical: SIZE.header },
}));
