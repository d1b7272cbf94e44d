import { type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailPaneContext } from '@/components/ui/split-view';
import VirtualList from '@/components/ui/virtual-list';
import { useLargeText, useLayout, useTextScale } from '@/hooks/use-layout';
import { Box } from '@/platform/elements/box';
import { SIZE, SPACE } from '@/theme/tokens';

const NARROWEST_CARD = 200;

/** As many columns of cards as fit. It scrolls itself. */
export default function PictureWall<T>({
  items,
  keyOf,
  renderCard,
  header,
  footer,
  onEndReached,
}: {
  items: readonly T[];
  keyOf: (item: T) => string;
  renderCard: (item: T) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const width = useLayout().screenWidth - (use(DetailPaneContext) ? SIZE.listPane : 0);
  const fitting = Math.floor(width / (NARROWEST_CARD * useTextScale()));
  const columns = Math.max(useLargeText() ? 1 : 2, fitting);
  return (
    <VirtualList
      data={items}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderCard(item)}
      contentContainerStyle={styles.gutter}
      ListHeaderComponent={header ? <Box style={styles.gutter}>{header}</Box> : null}
      ListFooterComponent={
        <Box style={[styles.gutter, styles.footer, { paddingBottom: bottom + SPACE.xl }]}>{footer}</Box>
      }
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({ gutter: { padding: SPACE.md / 2 }, footer: { gap: SPACE.md } });
