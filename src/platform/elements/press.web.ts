import { createElement, type MouseEvent, type PointerEvent, type ReactNode } from 'react';

import { watchForLongPress } from './long-press';
import { pageProps } from './page-props';
import type { PressProps } from './press';

/** A swipeable row captures the pointer, so its button gets the click wherever the mouse is let go. */
function isLetGoOutside({ nativeEvent, detail, currentTarget, clientX, clientY }: MouseEvent): boolean {
  if (detail === 0 || !('pointerType' in nativeEvent) || nativeEvent.pointerType !== 'mouse') return false;
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  // A click's place is rounded down to a whole pixel.
  return clientX + 1 < left || clientX > right || clientY + 1 < top || clientY > bottom;
}

/** A real button in every role, so the browser supplies the keys, and `elements.css` the feedback. */
export function Press(props: PressProps): ReactNode {
  const { feedback = '', tint, style, disabled, onPress, onLongPress } = props;
  const element = pageProps(`box press ${feedback}`, { ...props, style: [tint, style] });
  element.type = 'button';
  if (disabled) element.disabled = true;
  element.onClick = (event: MouseEvent) => {
    // React also hands a click in a dialog to the controls round the place that opened it.
    event.stopPropagation();
    if (!isLetGoOutside(event)) onPress();
  };
  if (onLongPress) element.onPointerDown = (event: PointerEvent) => watchForLongPress(event, onLongPress);
  return createElement('button', element);
}
