import { createContext, use, useContext } from 'react';

import { createGate, type Subscribe } from '@/lib/async/gate';

export const VisibleContext = createContext(true);
export const GateContext = createContext(createGate());

/** False in a hidden tab, a hidden page or a covered screen. */
export function useIsVisible(): boolean {
  return use(VisibleContext);
}

/** A subscription that rests while its screen is out of sight and catches up on its return. */
export function useWhileVisible(subscribe: Subscribe): Subscribe {
  return useContext(GateContext).guard(subscribe);
}
