import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  fitContainer,
  type PanGestureEvent,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

import IconButton from '@/components/ui/icon-button';
import { makeStyles } from '@/hooks/use-colours';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';

const MOST_ZOOM = 8;
const TURNING_PULL = 48;

/** A photo to pinch, double-tap and drag, with buttons for those who cannot. */
export default function ZoomStage({
  photo,
  onTurn,
  children,
}: {
  photo: { id: string; width: number; height: number };
  onTurn: (by: number) => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const lens = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState({ width: 0, height: 0 });

  function zoomBy(factor: number): void {
    lens.current?.zoom(lens.current.getState().scale * factor);
  }

  // The library's own `onSwipe` takes only a quick flick.
  function turn({ translationX, translationY }: PanGestureEvent): void {
    const isSideways = Math.abs(translationX) > Math.max(TURNING_PULL, Math.abs(translationY));
    if (isSideways && lens.current?.getState().scale === 1) onTurn(-Math.sign(translationX));
  }

  return (
    <GestureHandlerRootView style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <ResumableZoom key={photo.id} ref={lens} maxScale={MOST_ZOOM} extendGestures onPanEnd={turn}>
        <View style={fitContainer(photo.width / photo.height, stage)}>{children}</View>
      </ResumableZoom>
      <View style={styles.buttons}>
        <IconButton icon="minus" label="Zoom out" onPress={() => zoomBy(0.5)} testID="button-zoom-out" />
        <IconButton icon="plus" label="Zoom in" onPress={() => zoomBy(2)} testID="button-zoom-in" />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colours) => ({
  stage: { flex: 1, overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    borderWidth: HAIRLINE,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
