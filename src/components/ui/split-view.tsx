import { type Href, router } from 'expo-router';
import { createContext, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/hooks/use-colours';
import { useLayout } from '@/hooks/use-layout';
import { useOnChange } from '@/hooks/use-on-change';
import { useIsVisible } from '@/hooks/use-visible';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, SIZE, SPACE } from '@/theme/tokens';

import Logo from './logo';
import Text from './text';

export const DetailPaneContext = createContext(false);

function OpenWhenNarrowed({ link }: { link: Href }): ReactNode {
  // Deferred, so that a dialog which held the layout, and leads elsewhere as it closes, gets there first.
  const wide = useDeferredValue(useLayout().wide);
  const visible = useIsVisible();
  useOnChange(wide, () => !wide && visible && router.push(link));
  return null;
}

/** A list's `Screen`, with the chosen record's `Screen` beside it when the layout is wide. */
export default function SplitView({
  list,
  detail,
  link,
  hint,
  isEmpty,
  onTouchDetail,
}: {
  list: ReactNode;
  detail: ReactNode;
  /** The chosen detail's own route, which takes the pane's place when the layout turns narrow. */
  link?: Href;
  /** Fills the pane until there is a detail. */
  hint: string;
  /** With nothing to choose, the list has the whole width. */
  isEmpty?: boolean;
  /** Lets a detail that showed unasked count as chosen. */
  onTouchDetail?: () => void;
}): ReactNode {
  const styles = useStyles();
  const wide = useLayout().wide && !isEmpty;

  function noteTouch(): boolean {
    onTouchDetail?.();
    return false;
  }

  return (
    <Box style={styles.split}>
      <Box style={[styles.pane, wide && styles.list]}>{list}</Box>
      {wide && (
        <View style={styles.pane} onStartShouldSetResponderCapture={noteTouch} testID="pane-detail">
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
        </View>
      )}
      {link && <OpenWhenNarrowed link={link} />}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colours.page },
  pane: { flex: 1 },
  list: { maxWidth: SIZE.listPane, borderRightWidth: HAIRLINE, borderColor: colours.border },
  hint: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
}));
