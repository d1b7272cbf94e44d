import { createContext, useEffect, useId } from 'react';
import { createStore } from 'zustand/vanilla';

import { useIsVisible } from '@/hooks/use-visible';

type LayerKind = 'screen' | 'dialog' | 'modal';

/** The ids of what is showing, from back to front. Modals are dialogs and the prompts above them. */
export const layers = createStore<Record<LayerKind, string[]>>(() => ({ screen: [], dialog: [], modal: [] }));

export const InDialogContext = createContext(false);

/** Keeps the caller in `layers` while it shows, and returns its id there. */
export function useLayer(kind: LayerKind): string {
  const id = useId();
  const visible = useIsVisible();

  useEffect(() => {
    if (!visible) return;
    layers.setState((held) => ({ [kind]: [...held[kind], id] }));
    return () => layers.setState((held) => ({ [kind]: held[kind].filter((other) => other !== id) }));
  }, [kind, id, visible]);

  return id;
}
