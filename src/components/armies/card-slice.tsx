import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CardPosition, useCardStyles } from '@/components/ui/card-styles';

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
    <View style={position && card[position]}>
      <View style={card.rule} />
      <View style={card.padded}>{children}</View>
    </View>
  );
}
