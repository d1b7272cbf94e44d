import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShownPhoto } from '@/lib/photos/albums';
import { RADIUS, SIZE } from '@/theme/tokens';

import PhotoImage from './photo-image';

/** A photo in the place of a row's icon tile. */
export default function Thumbnail({ photo }: { photo: ShownPhoto }): ReactNode {
  return (
    <View style={styles.tile}>
      <PhotoImage photo={photo} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.field, overflow: 'hidden' },
});
