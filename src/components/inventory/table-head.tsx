import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import type { Sort, SortKey } from '@/lib/collection/sorting';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, ICON, SIZE, SPACE } from '@/theme/tokens';

import type { Column } from './table-columns';

/** The column titles. A press sorts by one, and another turns the order round. */
export default function TableHead({
  columns,
  sort,
  onSort,
}: {
  columns: readonly Column[];
  sort: Sort;
  onSort: (sort: Sort) => void;
}): ReactNode {
  function renderTitle(label: string, key: SortKey | undefined, size: ViewStyle): ReactNode {
    const isCurrent = key === sort.key;
    const title = (
      <Text variant="label" tone={isCurrent ? 'accent' : 'muted'}>
        {label}
      </Text>
    );
    if (!key) {
      return (
        <Box key={label} style={[styles.title, size]}>
          {title}
        </Box>
      );
    }
    const reverses = isCurrent && !sort.reversed;
    return (
      <Touchable
        key={label}
        aria-label={`Sort by ${label}${reverses ? ', in reverse' : ''}`}
        feedback="fade"
        onPress={() => onSort({ key, reversed: reverses })}
        style={[styles.title, size]}
        testID={`button-sort-${key}`}
      >
        {title}
        {isCurrent && <Icon name={sort.reversed ? 'chevron-up' : 'chevron-down'} size={ICON.sm} />}
      </Touchable>
    );
  }

  return (
    <Box style={styles.head}>
      {renderTitle('Name', 'name', styles.name)}
      {columns.map(({ label, sortKey, width }) => renderTitle(label, sortKey, { width }))}
      {renderTitle('Status', 'status', { width: SIZE.statusChip })}
    </Box>
  );
}

// The paddings are a row's, so that each title stands over its cells.
const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    gap: SPACE.md,
    marginTop: -SPACE.sm,
    marginBottom: -SPACE.xs,
    paddingLeft: HAIRLINE + SPACE.md * 2 + SIZE.target,
    paddingRight: HAIRLINE + SPACE.sm,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.hair,
    minHeight: SIZE.target,
    paddingBottom: SPACE.xs,
  },
  name: { flex: 1 },
});
