import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '@/components/ui/card-styles';
import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import type { ShownPhoto } from '@/lib/photos/albums';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

import PhotoImage from './photo-image';

/** One card of a `PictureWall`. */
export default function PictureCard({
  photo,
  title,
  byline,
  facts,
  onPress,
  testID,
}: {
  photo: ShownPhoto;
  title: string;
  byline: string;
  facts: string;
  onPress: () => void;
  testID: string;
}): ReactNode {
  const card = useCardStyles();
  return (
    <Touchable feedback="fade" onPress={onPress} style={[card.only, styles.card]} testID={testID}>
      <Box style={styles.picture}>
        <PhotoImage photo={photo} />
      </Box>
      <Box style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="accent" numberOfLines={1}>
          {byline}
        </Text>
        <Text variant="caption" tone="muted">
          {facts}
        </Text>
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: SPACE.md / 2 },
  picture: { aspectRatio: 1 },
  words: { padding: SPACE.md, paddingTop: SPACE.sm },
});
