import type { ReactNode } from 'react';

import { usePart } from '@/hooks/use-part';

import { gesturesPart } from './gestures-part';
import type { SwipeRowProps } from './swipe-row';

/** `SwipeRow` for the screens. Its list waits for `gesturesPart`, or each row would be mounted twice. */
export default function LazySwipeRow(props: SwipeRowProps): ReactNode {
  const SwipeRow = usePart(gesturesPart).data?.SwipeRow;
  return SwipeRow ? <SwipeRow {...props} /> : props.children;
}
