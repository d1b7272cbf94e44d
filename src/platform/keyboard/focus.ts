/** A phone moves the focus to each new screen by itself. */
export function guideKeyboardFocus(): () => void {
  return () => undefined;
}
