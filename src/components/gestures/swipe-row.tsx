import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Icon, { type IconName } from '@/components/ui/icon';
import Text from '@/components/ui/text';
import type { Tone } from '@/theme/skins';
import { SPACE } from '@/theme/tokens';

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone?: Tone;
  onSwipe(): void;
}

export interface SwipeRowProps {
  /** Uncovered by a pull to the right. */
  start?: SwipeAction;
  end?: SwipeAction;
  children: ReactNode;
}

const REACH = 104;
const TRIGGER = 72;
const SLOP = 12;

function Hint({ action }: { action?: SwipeAction }): ReactNode {
  return (
    <View style={styles.hint}>
      {action && (
        <>
          <Icon name={action.icon} tone={action.tone} />
          <Text variant="label" tone={action.tone ?? 'accent'} numberOfLines={1}>
            {action.label}
          </Text>
        </>
      )}
    </View>
  );
}

/** A shortcut for a finger: pull a list's row aside and let go. Each action also needs a visible control. */
export default function SwipeRow({ start, end, children }: SwipeRowProps): ReactNode {
  const offset = useSharedValue(0);
  const [pulling, setPulling] = useState(false);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const least = end ? -REACH : 0;
  const most = start ? REACH : 0;

  function release(distance: number): void {
    if (distance >= TRIGGER) start?.onSwipe();
    else if (distance <= -TRIGGER) end?.onSwipe();
  }

  const pan = Gesture.Pan()
    .enabled(least < most)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setPulling, true))
    .onUpdate(({ translationX, pointerType }) => {
      // A mouse drag ends in a click, which would open the row as well.
      if (pointerType !== PointerType.MOUSE) offset.set(clamp(translationX, least, most));
    })
    .onEnd((_, completed) => {
      if (completed) scheduleOnRN(release, offset.get());
      offset.set(withTiming(0, { duration: 160 }, () => scheduleOnRN(setPulling, false)));
    });

  return (
    <GestureHandlerRootView style={styles.frame}>
      {pulling && (
        <View aria-hidden style={styles.hints}>
          <Hint action={start} />
          <Hint action={end} />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slide}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  hints: { position: 'absolute', inset: 0, flexDirection: 'row', justifyContent: 'space-between' },
  hint: { width: REACH, alignItems: 'center', justifyContent: 'center', gap: SPACE.hair },
});
