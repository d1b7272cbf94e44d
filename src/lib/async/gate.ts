export type Subscribe = (listener: () => void) => () => void;

/** Holds a source's notifications back while closed, and delivers one to each listener on opening. */
export interface Gate {
  setOpen(open: boolean): void;
  guard(subscribe: Subscribe): Subscribe;
}

export function createGate(): Gate {
  const waiting = new Set<() => void>();
  let isOpen = true;

  return {
    setOpen(open) {
      isOpen = open;
      if (!open) return;
      const due = [...waiting];
      waiting.clear();
      for (const listener of due) listener();
    },

    guard: (subscribe) => (listener) => {
      const stop = subscribe(() => (isOpen ? listener() : waiting.add(listener)));
      return () => {
        waiting.delete(listener);
        stop();
      };
    },
  };
}
