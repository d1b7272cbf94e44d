import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useDeferredValue, useLayoutEffect, useState } from 'react';

import { ListCell } from '@/platform/elements/list-cell';

// Holding a row in place would hide new rows and better matches above it.
const KEEP_OFFSET = { disabled: true };

/**
 * A FlashList that is safe in a deferred render. FlashList takes in new data as it renders, and throws later if
 * React drops that render. So deferred data reaches it just after the commit.
 */
export default function VirtualList<T>({
  data,
  renderItem,
  ...list
}: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactNode {
  const [held, setHeld] = useState({ data, renderItem });
  const isNew = held.data !== data || held.renderItem !== renderItem;
  // A deferred value lags only in an urgent render, which is not dropped and so needs no second one.
  const isUrgent = useDeferredValue(data) !== data;
  if (isNew && (isUrgent || held.data === data)) setHeld({ data, renderItem });
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the point.
    if (isNew) setHeld({ data, renderItem });
  }, [isNew, data, renderItem]);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={KEEP_OFFSET}
      {...held}
      {...list}
    />
  );
}
