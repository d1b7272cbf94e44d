import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

export type BoxProps = Pick<
  ViewProps,
  'accessible' | 'children' | 'collapsable' | 'role' | 'style' | 'tabIndex' | 'testID'
>;

/** A `View` that only lays out. One with an absolute child needs `position: 'relative'`. */
export const Box: ComponentType<BoxProps> = View;
