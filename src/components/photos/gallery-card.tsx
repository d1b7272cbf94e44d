import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { finishedAt } from '@contract/records/unit-progress';

import { useCardStyles } from '@/components/ui/card-styles';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { factionName } from '@/lib/catalogue/factions';
import { unitName } from '@/lib/collection/shown-unit';
import { dayLabel } from '@/lib/dates/labels';
import type { Exhibit } from '@/lib/photos/albums';
import { counted, joinFacts } from '@/lib/text/counted';
import { SPACE } from '@/theme/tokens';

import PhotoImage from './photo-image';

export default function GalleryCard({
  unit,
  photos,
  onOpen,
}: Exhibit & { onOpen: (id: string) => void }): ReactNode {
  const card = useCardStyles();
  const finished = finishedAt(unit);
  return (
    <Touchable
      feedback="fade"
      onPress={() => onOpen(photos[0].id)}
      style={[card.only, styles.card]}
      testID={`card-gallery-${unit.id}`}
    >
      <View style={styles.picture}>
        <PhotoImage photo={photos[0]} />
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {unitName(unit)}
        </Text>
        <Text variant="caption" tone="accent" numberOfLines={1}>
          {factionName(unit.subFactionId ?? unit.factionId)}
        </Text>
        <Text variant="caption" tone="muted">
          {joinFacts(finished && dayLabel(finished), counted(photos.length, 'photo'))}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: SPACE.md / 2 },
  picture: { aspectRatio: 1 },
  words: { padding: SPACE.md, paddingTop: SPACE.sm },
});
