import { type CSSProperties, type ReactNode, type RefObject, useEffect, useEffectEvent } from 'react';

import { useCellLayout } from './use-cell-layout';

/**
 * Holds one row of a FlashList. A `View` would report its size late, to the row that it held before it was recycled,
 * and walk the page to find its place.
 */
export function ListCell({
  ref,
  index,
  style,
  onLayout,
  children,
}: {
  ref: RefObject<HTMLDivElement>;
  index: number;
  style: CSSProperties;
  onLayout: (event: { nativeEvent: { layout: DOMRectReadOnly } }) => void;
  children: ReactNode;
}): ReactNode {
  const layOut = useCellLayout(index, onLayout);
  const report = useEffectEvent((layout: DOMRectReadOnly) => layOut({ nativeEvent: { layout } }));

  useEffect(() => {
    const sizes = new ResizeObserver(
      ([{ target, contentRect }]) => target.isConnected && report(contentRect),
    );
    sizes.observe(ref.current);
    return () => sizes.disconnect();
  }, [ref]);

  return (
    <div ref={ref} data-cell className="box" style={style}>
      {children}
    </div>
  );
}
