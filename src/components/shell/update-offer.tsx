import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-colours';
import { useWorkspace } from '@/hooks/use-workspace';
import { Box } from '@/platform/elements/box';
import { restartIntoUpdate } from '@/platform/offline-copy';
import { offlineCopy } from '@/platform/offline-copy-state';
import { reportFailure } from '@/services/feedback';
import { HAIRLINE, SPACE } from '@/theme/tokens';

/**
 * The web app restarts only from this button. An open form covers it, and pressing it makes a field that
 * saves as it is typed in lose the focus and save, so waiting for the store's queue is enough to lose nothing.
 */
export default function UpdateOffer(): ReactNode {
  const styles = useStyles();
  const { store } = useWorkspace();
  const hasUpdate = useStore(offlineCopy, (copy) => copy.hasUpdate);
  const [isRestarting, setIsRestarting] = useState(false);
  if (!hasUpdate) return null;

  function restart(): void {
    setIsRestarting(true);
    restartIntoUpdate(() => store.rewrite([])).catch((error: unknown) => {
      setIsRestarting(false);
      reportFailure(error);
    });
  }

  return (
    <Box style={styles.bar} testID="notice-update">
      <Text role="status" style={styles.words}>
        Update ready
      </Text>
      <Button kind="text" label="Restart" busy={isRestarting} onPress={restart} testID="button-update" />
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    backgroundColor: colours.wash,
    borderBottomWidth: HAIRLINE,
    borderColor: colours.rule,
  },
  words: { flex: 1 },
}));
