import type { ReactNode } from 'react';

import { Box, type BoxProps } from '@/platform/elements/box';

import { useCardStyles } from './card-styles';
import RowGroup from './row-group';

/** A bordered surface. It pads and spaces its children or, when `ruled`, holds rows edge to edge. */
export default function Card({ ruled, style, children, ...rest }: BoxProps & { ruled?: boolean }): ReactNode {
  const card = useCardStyles();
  return (
    <Box style={[card.only, !ruled && card.padded, style]} {...rest}>
      {ruled ? <RowGroup>{children}</RowGroup> : children}
    </Box>
  );
}
