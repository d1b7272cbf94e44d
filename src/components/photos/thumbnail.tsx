import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ShownPhoto } from '@/lib/photos/albums';
import { Box } from '@/platform/elements/box';
import { RADIUS, SIZE } from '@/theme/tokens';

import PhotoImage from './photo-image';

/** A photo in the place of a row's icon tile. */
export default function Thumbnail({ photo }: { photo: ShownPhoto }): ReactNode {
  return (
    <Box style={styles.tile}>
      <PhotoImage photo={photo} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.field, overflow: 'hidden' },
});
