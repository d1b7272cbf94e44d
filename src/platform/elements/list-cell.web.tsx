import { type CSSProperties, type ReactNode, type RefObject, useEffect, useEffectEvent } from 'react';

/**
 * Holds one row of a FlashList. A `View` would report its size late, to the row that it held before it was recycled,
 * and walk the page to find its place.
 */
export function ListCell({
  ref,
  style,
  onLayout,
  children,
}: {
  ref: RefObject<HTMLDivElement>;
  style: CSSProperties;
  onLayout: (event: { nativeEvent: { layout: DOMRectReadOnly } }) => void;
  children: ReactNode;
}): ReactNode {
  const report = useEffectEvent((layout: DOMRectReadOnly) => onLayout({ nativeEvent: { layout } }));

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
