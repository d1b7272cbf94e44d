import type { ReactNode } from 'react';

import { type CardPosition, useCardStyles } from '@/components/ui/card-styles';
import { Box } from '@/platform/elements/box';

/** Free content that takes a row's place under a group's header. */
export default function CardSlice({
  position,
  children,
}: {
  position: CardPosition | undefined;
  children: ReactNode;
}): ReactNode {
  const card = useCardStyles();
  return (
    <Box style={position && card[position]}>
      <Box style={card.rule} />
      <Box style={card.padded}>{children}</Box>
    </Box>
  );
}
