import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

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

export function useLayout(): Layout {
  // Only the width, so that a keyboard opening redraws nothing.
  const width = useSyncExternalStore(watchWindow, () => Dimensions.get('window').width);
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
