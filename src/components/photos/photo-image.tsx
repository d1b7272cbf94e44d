import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PictureSize } from '@contract/api/photos';

import Icon from '@/components/ui/icon';
import { makeStyles } from '@/hooks/use-colours';
import { usePicture } from '@/hooks/use-photos';
import type { ShownPhoto } from '@/lib/photos/albums';

/** Fills its parent with a photo. Screen readers skip it, so whatever holds it says what it shows. */
export default function PhotoImage({
  photo,
  size = 'thumbnail',
  zoomable,
}: {
  photo: ShownPhoto;
  size?: PictureSize;
  /** Keeps every pixel, where a phone would keep only those that fit the view. */
  zoomable?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { uri, absence } = usePicture(photo, size);
  return (
    <View aria-hidden style={styles.frame} testID={!uri && absence ? 'photo-missing' : 'photo'}>
      {uri ? (
        // The files are the cache. A second copy on the disk would outlive a deleted account.
        <Image
          source={{ uri }}
          recyclingKey={photo.id}
          cachePolicy="memory"
          // The bytes are already here, so a browser that waits for a scroll would only show a blank first.
          loading="eager"
          allowDownscaling={!zoomable}
          accessibilityLabel=""
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        absence && <Icon name="cloud-off-outline" tone="muted" />
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  frame: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.tile,
  },
}));
