import type { ReactNode } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

import { useCellLayout } from './use-cell-layout';

/** Holds one row of a FlashList. */
export function ListCell({
  index,
  onLayout,
  ...view
}: ViewProps & { index: number; onLayout: (event: LayoutChangeEvent) => void }): ReactNode {
  return <View {...view} onLayout={useCellLayout(index, onLayout)} />;
}
