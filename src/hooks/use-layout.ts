import { useEffect, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { BROWSER_TEXT_SCALE } from '@/platform/text-size';
import { SIZE } from '@/theme/tokens';
import { LARGE_TEXT_SCALE } from '@/theme/typography';

export interface Layout {
  /** The side rail shows, and lists have their detail beside them. */
  wide: boolean;
  /** What the rail leaves of the window. */
  screenWidth: number;
}

function watchWindow(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const hold = createStore(() => ({ holders: 0, wide: false }));

function layoutWidth(): number {
  const { width } = Dimensions.get('window');
  const { holders, wide } = hold.getState();
  if (holders === 0) return width;
  return wide ? Math.max(width, SIZE.wideFrom) : Math.min(width, SIZE.wideFrom - 1);
}

function watchLayout(listener: () => void): () => void {
  const stops = [watchWindow(listener), hold.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

/** Keeps the layout wide or narrow while `active`. A pane that went as the device turned would take its dialog with it. */
export function useLayoutHold(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    hold.setState(({ holders }) => ({ holders: holders + 1, wide: layoutWidth() >= SIZE.wideFrom }));
    return () => hold.setState(({ holders }) => ({ holders: holders - 1 }));
  }, [active]);
}

export function useLayout(): Layout {
  // Only the width, so that a keyboard opening redraws nothing.
  const width = useSyncExternalStore(watchLayout, layoutWidth);
  const wide = width >= SIZE.wideFrom;
  return { wide, screenWidth: wide ? width - SIZE.rail : width };
}

/** The phone's or the browser's text size, where 2 is 200%. */
export function useTextScale(): number {
  return useSyncExternalStore(watchWindow, () => Dimensions.get('window').fontScale) * BROWSER_TEXT_SCALE;
}

/** Text so large that words need a line to themselves. */
export function useLargeText(): boolean {
  return useTextScale() > LARGE_TEXT_SCALE;
}
