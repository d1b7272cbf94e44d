import { useFlashListContext } from '@shopify/flash-list';

/**
 * A cell's `onLayout`, for as long as its list has that row. A size that arrives after the list has shrunk would
 * throw: https://github.com/Shopify/flash-list/issues/2291.
 */
export function useCellLayout<E>(index: number, onLayout: (event: E) => void): (event: E) => void {
  const context = useFlashListContext();
  return (event) => {
    const list = context?.getRef();
    if (!list || list.getLayout(index)) onLayout(event);
  };
}
