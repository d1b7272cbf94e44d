import { useFlashListContext } from '@shopify/flash-list';

/**
 * A cell's `onLayout`, for as long as its list has that row. FlashList forgets rows as it renders, and in a
 * deferred render their cells stay on the screen a little longer. A size that one reported then would throw.
 */
export function useCellLayout<E>(index: number, onLayout: (event: E) => void): (event: E) => void {
  const context = useFlashListContext();
  return (event) => {
    const list = context?.getRef();
    if (!list || list.getLayout(index)) onLayout(event);
  };
}
