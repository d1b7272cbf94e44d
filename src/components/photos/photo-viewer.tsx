import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gesturesPart } from '@/components/gestures/gestures-part';
import FeedbackLayer from '@/components/ui/feedback/feedback-layer';
import HeaderBar from '@/components/ui/header-bar';
import IconButton from '@/components/ui/icon-button';
import ModalLayer from '@/components/ui/modal-layer';
import { pageStyles } from '@/components/ui/page-styles';
import PartGate from '@/components/ui/part-gate';
import Text from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-colours';
import { usePicture } from '@/hooks/use-photos';
import { useSettings } from '@/hooks/use-records';
import { dayOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import type { ShownPhoto } from '@/lib/photos/albums';
import { joinFacts } from '@/lib/text/counted';
import { SKINS } from '@/theme/skins';
import { HAIRLINE, SPACE } from '@/theme/tokens';

import PhotoImage from './photo-image';

function Legend({ photo, place }: { photo: ShownPhoto; place: string }): ReactNode {
  const styles = useStyles();
  const { timeZone } = useSettings();
  const { absence } = usePicture(photo, 'full');
  return (
    <View aria-live="polite" style={styles.legend} testID="text-photo-legend">
      {photo.caption ? (
        <Text variant="strong" centred>
          {photo.caption}
        </Text>
      ) : null}
      <Text variant="caption" tone="muted" centred>
        {joinFacts(place, photo.takenAt && dayLabel(dayOf(photo.takenAt, timeZone)))}
      </Text>
      {absence ? (
        <Text variant="caption" tone="warning" centred>
          {absence}
        </Text>
      ) : null}
    </View>
  );
}

/** Photos at full size, one at a time. It is open for as long as it is mounted, and closes when the last one goes. */
export default function PhotoViewer<P extends ShownPhoto>({
  photos,
  startId,
  titleOf,
  renderActions,
  onClose,
}: {
  photos: readonly P[];
  startId: string;
  titleOf: (photo: P) => string;
  renderActions?: (photo: P) => ReactNode;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // It follows its photo when a new date moves it, and takes the next in line when it is deleted.
  const [place, setPlace] = useState({ id: startId, index: photos.findIndex(({ id }) => id === startId) });
  const found = photos.findIndex(({ id }) => id === place.id);
  const index = found >= 0 ? found : Math.min(place.index, photos.length - 1);
  const photo: P | undefined = photos[index];

  useEffect(() => {
    if (!photo) onClose();
  }, [photo, onClose]);
  if (!photo) return null;

  const turn = (by: number): void => {
    const next = (index + by + photos.length) % photos.length;
    setPlace({ id: photos[next].id, index: next });
  };
  const isAlone = photos.length === 1;

  return (
    <ModalLayer label={`Photos of ${titleOf(photo)}`} onClose={onClose}>
      <View style={styles.viewer} testID="viewer">
        <HeaderBar
          title={titleOf(photo)}
          leading={
            <IconButton
              icon="close"
              label="Close"
              tone="text"
              onPress={onClose}
              testID="button-close-viewer"
            />
          }
          actions={renderActions?.(photo)}
        />
        <View style={styles.viewer}>
          <PartGate part={gesturesPart} subject="The viewer" page>
            {({ ZoomStage }) => (
              <ZoomStage photo={photo} onTurn={turn}>
                <PhotoImage photo={photo} size="full" zoomable />
              </ZoomStage>
            )}
          </PartGate>
          <View style={styles.feedback}>
            <FeedbackLayer host="dialog" />
          </View>
        </View>
        <View style={[styles.foot, { paddingBottom: bottom + SPACE.sm }]}>
          <View style={[pageStyles.column, styles.pager]}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              disabled={isAlone}
              onPress={() => turn(-1)}
            />
            <Legend photo={photo} place={`${index + 1} of ${photos.length}`} />
            <IconButton icon="chevron-right" label="Next photo" disabled={isAlone} onPress={() => turn(1)} />
          </View>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = makeStyles((colours) => ({
  // Paint is judged best against a dark, neutral ground, whatever the skin.
  viewer: { flex: 1, backgroundColor: SKINS.gunmetal.page },
  feedback: { position: 'absolute', top: SPACE.md, left: 0, right: 0, pointerEvents: 'box-none' },
  foot: {
    paddingTop: SPACE.sm,
    backgroundColor: colours.card,
    borderTopWidth: HAIRLINE,
    borderColor: colours.border,
  },
  pager: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  legend: { flex: 1 },
}));
