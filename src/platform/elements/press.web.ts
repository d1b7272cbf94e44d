import { createElement, type MouseEvent, type PointerEvent, type ReactNode } from 'react';

import { watchForLongPress } from './long-press';
import { pageProps } from './page-props';
import type { PressProps } from './press';

/** A real button in every role, so the browser supplies the keys, and `elements.css` the feedback. */
export function Press(props: PressProps): ReactNode {
  const { feedback = '', tint, style, disabled, onPress, onLongPress } = props;
  const element = pageProps(`box press ${feedback}`, { ...props, style: [tint, style] });
  element.type = 'button';
  if (disabled) element.disabled = true;
  element.onClick = (event: MouseEvent) => {
    // React also hands a click in a dialog to the controls round the place that opened it.
    event.stopPropagation();
    onPress();
  };
  if (onLongPress) element.onPointerDown = (event: PointerEvent) => watchForLongPress(event, onLongPress);
  return createElement('button', element);
}
