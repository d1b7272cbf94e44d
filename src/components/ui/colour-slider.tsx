import { type ReactNode, useId, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { makeStyles } from '@/hooks/use-colours';
import { stepOnArrows } from '@/platform/arrow-keys';
import { HAIRLINE, ICON, RADIUS, SIZE, SPACE } from '@/theme/tokens';

const THUMB = SIZE.chip;
/** A screen reader's swipe crosses the track in this many steps. */
const SWIPES = 20;

/** One channel of a `ColourField`, from 0 to `max`, on a track that shows what each value gives. */
export default function ColourSlider({
  label,
  value,
  max,
  stops,
  thumb,
  onChange,
}: {
  label: string;
  value: number;
  max: number;
  /** Colours at even spaces along the track. */
  stops: readonly string[];
  thumb: string;
  onChange: (value: number) => void;
}): ReactNode {
  const styles = useStyles();
  const gradient = useId();
  const [travel, setTravel] = useState(1);
  const trackStart = useRef(0);
  const set = (next: number): void => onChange(Math.min(max, Math.max(0, Math.round(next))));

  function drag({ nativeEvent }: GestureResponderEvent): void {
    set((max * (nativeEvent.pageX - trackStart.current)) / travel);
  }

  /** True keeps Android's scroll view from taking the drag. */
  function grab(event: GestureResponderEvent): boolean {
    trackStart.current = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB / 2;
    drag(event);
    return true;
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.round(value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        set(value + (nativeEvent.actionName === 'increment' ? max : -max) / SWIPES)
      }
      {...stepOnArrows((by) => set(value + by))}
      onLayout={({ nativeEvent }) => setTravel(Math.max(1, nativeEvent.layout.width - THUMB))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      style={styles.slider}
    >
      <View style={styles.track}>
        <Svg aria-hidden width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="0">
              {stops.map((colour, index) => (
                <Stop key={index} offset={index / (stops.length - 1)} stopColor={colour} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradient})`} />
        </Svg>
      </View>
      <View style={[styles.thumb, { left: (travel * value) / max, backgroundColor: thumb }]} />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  slider: {
    height: SIZE.target,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    cursor: 'pointer',
    userSelect: 'none',
  },
  track: {
    height: ICON.md,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADIUS.round,
    borderWidth: HAIRLINE,
    borderColor: colours.border,
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    pointerEvents: 'none',
    borderRadius: RADIUS.round,
    borderWidth: SPACE.xs,
    borderColor: colours.card,
    outlineWidth: HAIRLINE,
    outlineStyle: 'solid',
    outlineColor: colours.text,
  },
}));
