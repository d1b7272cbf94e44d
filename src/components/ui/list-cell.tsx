import { type ComponentProps, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { CELL_MARK } from '@/platform/keyboard/marks';

/**
 * A FlashList's cell. A browser reports a layout late, when the cell may have been recycled,
 * and the handler of its former row throws if the list has become shorter than that.
 */
export default function ListCell({ onLayout, ...view }: ComponentProps<typeof View>): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  }, [onLayout]);
  return <View {...view} {...CELL_MARK} onLayout={(event) => latest.current?.(event)} />;
}
