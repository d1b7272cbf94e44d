import type { FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasShown } from '@/hooks/use-has-shown';
import { useOnChange } from '@/hooks/use-on-change';
import { Box } from '@/platform/elements/box';
import { SIZE, SPACE } from '@/theme/tokens';

import { type CardGroup, type Cell, cellsOf } from './card-list-cells';
import { type CardPosition, useCardStyles } from './card-styles';
import { pageStyles } from './page-styles';
import SectionHeader from './section-header';
import Text from './text';
import VirtualList from './virtual-list';

export type { CardGroup };

// The list measures after each batch of its first rows, and by default there are two in a batch.
const FEW_PASSES = { initialDrawBatchSize: 16 };
const DRAWN_AHEAD = 250;
const NO_CELLS: never[] = [];

type RenderRow<T> = (item: T, position: CardPosition | undefined) => ReactNode;

/** A component of its own, so that a change to one item redraws one row. */
function RowCell<T>({
  item,
  position,
  wide,
  renderRow,
}: {
  item: T;
  position: CardPosition | undefined;
  wide: boolean | undefined;
  renderRow: RenderRow<T>;
}): ReactNode {
  const row = renderRow(item, position);
  return position ? <Box style={cellStyle(position, wide)}>{row}</Box> : row;
}

/** A virtual list of cards, in which each row draws its own part. Give it `items` for one card, or `groups`. */
export default function CardList<T>({
  items,
  groups,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
  startFolded = false,
  foldable = true,
  bare,
  wide,
  resetKey,
  onEndReached,
  // A list with no virtual rows never reports its end.
  leading = onEndReached ? 0 : 10,
  testID,
}: {
  items?: readonly T[];
  groups?: readonly CardGroup<T>[];
  keyOf: (item: T) => string;
  /** Rows are recycled, so they keep no state of their own. A `bare` list gives no position. */
  renderRow: RenderRow<T>;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  startFolded?: boolean;
  /** False holds every group open, as during a search. */
  foldable?: boolean;
  /** Leaves out the cards and margins, for a list in a dialog. */
  bare?: boolean;
  /** Matches a `Screen wide`. */
  wide?: boolean;
  /** How many rows and titles fill a phone's screen. They are drawn in one pass, and only the rest are virtual. */
  leading?: number;
  /** The list returns to its top when this changes: pass the query or filter. */
  resetKey?: string;
  onEndReached?: () => void;
  testID?: string;
}): ReactNode {
  const card = useCardStyles();
  const { bottom } = useSafeAreaInsets();
  const hasShown = useHasShown();
  const [hasScrolled, setHasScrolled] = useState(false);
  const list = useRef<FlashListRef<Cell<T>>>(null);
  const [opened, setOpened] = useState<ReadonlyMap<string, boolean>>(new Map());
  const cells = cellsOf(
    groups ?? [{ key: 'all', items: items ?? [] }],
    keyOf,
    (key) => !foldable || (opened.get(key) ?? !startFolded),
  );
  const slot = [pageStyles.column, wide && pageStyles.wide, styles.slot];

  useOnChange(resetKey, () => list.current?.scrollToOffset({ offset: 0, animated: false }));

  function renderTitle(cell: Exclude<Cell<T>, { kind: 'row' }>): ReactNode {
    if (cell.kind === 'heading') {
      return (
        <Text variant="title" level={2} style={styles.heading}>
          {cell.text}
        </Text>
      );
    }
    const { group, open } = cell;
    return (
      <Box style={!bare && card[cell.position]}>
        <SectionHeader
          title={group.title ?? ''}
          icon={group.icon}
          count={group.count ?? group.items.length}
          action={group.action}
          open={open}
          onToggle={foldable ? () => setOpened((held) => new Map(held).set(group.key, !open)) : undefined}
          testID={`group-${group.key}`}
        />
      </Box>
    );
  }

  function renderCell(cell: Cell<T>): ReactElement {
    if (cell.kind !== 'row') return <Box style={!bare && cellStyle('first', wide)}>{renderTitle(cell)}</Box>;
    return (
      <RowCell
        item={cell.item}
        position={bare ? undefined : cell.position}
        wide={wide}
        renderRow={renderRow}
      />
    );
  }

  return (
    <VirtualList
      ref={list}
      tabIndex={0}
      data={hasShown && cells.length > leading ? cells.slice(leading) : NO_CELLS}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.kind}
      renderItem={({ item }) => renderCell(item)}
      // Until a scroll, the screenful that it always draws below the leading rows is enough.
      drawDistance={hasScrolled ? DRAWN_AHEAD : 0}
      onScroll={() => setHasScrolled(true)}
      overrideProps={FEW_PASSES}
      ListHeaderComponent={
        <>
          {header ? <Box style={slot}>{header}</Box> : null}
          {cells.length === 0 && empty ? <Box style={slot}>{empty}</Box> : null}
          {/* Matches are keyed by rank, so that a keystroke rewrites their rows rather than replacing them. */}
          {cells.slice(0, leading).map((cell, rank) => (
            <Fragment key={resetKey ? rank : cell.key}>{renderCell(cell)}</Fragment>
          ))}
        </>
      }
      ListFooterComponent={
        <Box style={[slot, !bare && { paddingBottom: bottom + SIZE.fabClearance }]}>{footer}</Box>
      }
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      testID={testID}
    />
  );
}

function cellStyle(position: CardPosition, wide: boolean | undefined): StyleProp<ViewStyle> {
  const startsCard = position === 'first' || position === 'only';
  return [pageStyles.column, wide && pageStyles.wide, startsCard && styles.spaced];
}

const styles = StyleSheet.create({
  slot: { paddingTop: SPACE.md, gap: SPACE.md },
  spaced: { paddingTop: SPACE.md },
  heading: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs },
});
