import { useEffectEvent, useLayoutEffect, useRef } from 'react';

/** Acts when a value changes, but not on the first drawing, where scrolling would force a browser to lay out. */
export function useOnChange(value: unknown, act: () => void): void {
  const last = useRef(value);
  const onChange = useEffectEvent(act);
  useLayoutEffect(() => {
    if (last.current !== value) onChange();
    last.current = value;
  }, [value]);
}
