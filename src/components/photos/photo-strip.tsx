import type { ComponentProps, ReactNode } from 'react';

import Text from '@/components/ui/text';
import Touchable from '@/components/ui/touchable';
import { makeStyles } from '@/hooks/use-colours';
import type { ShownPhoto } from '@/lib/photos/albums';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';

import PhotoImage from './photo-image';

/** Three lines on a phone. The viewer reaches the rest. */
const MOST_TILES = 12;
const WIDEST_TILE = 112;

function Tile(props: ComponentProps<typeof Touchable>): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.cell}>
      <Touchable feedback="fade" style={styles.tile} {...props} />
    </Box>
  );
}

/** Square tiles, four to a line on a phone. */
export default function PhotoStrip({
  photos,
  onOpen,
}: {
  photos: readonly ShownPhoto[];
  onOpen: (id: string) => void;
}): ReactNode {
  const styles = useStyles();
  const shown = photos.length > MOST_TILES ? photos.slice(0, MOST_TILES - 1) : photos;
  const rest = photos.length - shown.length;
  return (
    <Box style={styles.strip}>
      {shown.map((photo, index) => (
        <Tile
          key={photo.id}
          aria-label={joinFacts(`Photo ${index + 1} of ${photos.length}`, photo.caption)}
          onPress={() => onOpen(photo.id)}
          testID={`button-photo-${photo.id}`}
        >
          <PhotoImage photo={photo} />
        </Tile>
      ))}
      {rest > 0 && (
        <Tile aria-label={`+${counted(rest, 'photo')}`} onPress={() => onOpen(photos[shown.length].id)}>
          <Text variant="figure" tone="accent">
            +{formatCount(rest)}
          </Text>
        </Tile>
      )}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '25%', maxWidth: WIDEST_TILE, padding: SPACE.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    borderWidth: HAIRLINE,
    borderColor: colours.rule,
    backgroundColor: colours.tile,
  },
}));
