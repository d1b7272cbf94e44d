import { useDeferredValue } from 'react';

/** False while a screen is first drawn, so that what is out of sight can follow without holding it back. */
export function useHasShown(): boolean {
  return useDeferredValue(true, false);
}
