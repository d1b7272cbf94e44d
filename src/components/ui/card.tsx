import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useCardStyles } from './card-styles';
import RowGroup from './row-group';

/** A bordered surface. It pads and spaces its children or, when `ruled`, holds rows edge to edge. */
export default function Card({
  ruled,
  style,
  children,
  ...rest
}: ViewProps & { ruled?: boolean }): ReactNode {
  const card = useCardStyles();
  return (
    <View style={[card.only, !ruled && card.padded, style]} {...rest}>
      {ruled ? <RowGroup>{children}</RowGroup> : children}
    </View>
  );
}
