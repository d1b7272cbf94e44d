import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { SIZE } from '@/theme/tokens';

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
