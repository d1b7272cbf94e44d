import type { PointerEvent } from 'react';

const HOLD_MS = 450;
const SLOP_PX = 10;

/** Whatever is under the finger when it lifts must not be pressed too. */
function dropNextClick(): void {
  const over = new AbortController();
  const untilOver = { signal: over.signal, capture: true };
  addEventListener('click', (event) => event.stopPropagation(), untilOver);
  for (const type of ['click', 'pointerdown', 'keydown'])
    addEventListener(type, () => over.abort(), untilOver);
}

/** Follows a press that has just begun, since a browser has no event for a long one. */
export function watchForLongPress({ button, clientX, clientY }: PointerEvent, onLongPress: () => void): void {
  if (button !== 0) return;
  const lifted = new AbortController();
  const untilLifted = { signal: lifted.signal, capture: true };
  const timer = setTimeout(() => {
    dropNextClick();
    onLongPress();
  }, HOLD_MS);

  function end(): void {
    clearTimeout(timer);
    lifted.abort();
  }

  addEventListener(
    'pointermove',
    (event) => Math.hypot(event.clientX - clientX, event.clientY - clientY) > SLOP_PX && end(),
    untilLifted,
  );
  addEventListener('pointerup', end, untilLifted);
  addEventListener('pointercancel', end, untilLifted);
  addEventListener('contextmenu', (event) => event.preventDefault(), untilLifted);
}
