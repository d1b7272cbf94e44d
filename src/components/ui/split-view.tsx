import { createContext, type ReactNode } from 'react';

import { makeStyles } from '@/hooks/use-colours';
import { useLayout } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, SIZE, SPACE } from '@/theme/tokens';

import Logo from './logo';
import Text from './text';

export const DetailPaneContext = createContext(false);

/** A list's `Screen`, with the chosen record's `Screen` beside it when the layout is wide. */
export default function SplitView({
  list,
  detail,
  hint,
  isEmpty,
}: {
  list: ReactNode;
  detail: ReactNode;
  /** Fills the pane until there is a detail. */
  hint: string;
  /** With nothing to choose, the list has the whole width. */
  isEmpty?: boolean;
}): ReactNode {
  const styles = useStyles();
  const wide = useLayout().wide && !isEmpty;
  return (
    <Box style={styles.split}>
      <Box style={[styles.pane, wide && styles.list]}>{list}</Box>
      {wide && (
        <Box style={styles.pane} testID="pane-detail">
          <DetailPaneContext value={true}>
            {detail || (
              <Box style={styles.hint}>
                <Logo size={SIZE.header} />
                <Text tone="muted" centred>
                  {hint}
                </Text>
              </Box>
            )}
          </DetailPaneContext>
        </Box>
      )}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colours.page },
  pane: { flex: 1 },
  list: { maxWidth: SIZE.listPane, borderRightWidth: HAIRLINE, borderColor: colours.border },
  hint: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
}));
