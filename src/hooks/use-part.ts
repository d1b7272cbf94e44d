import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Part } from '@/data/part';

export interface PartState<T> {
  /** Undefined while loading and after a failure. */
  data: T | undefined;
  failed: boolean;
  retry(): void;
}

/** Loads a part. One that has loaded before is there on the first render. */
export function usePart<T>(part: Part<T>): PartState<T> {
  const data = useSyncExternalStore(part.subscribe, part.peek);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed || part.peek() !== undefined) return;
    // After a tap, effects run before the screen is painted, and starting a load would hold it back.
    const timer = setTimeout(() => part.load().catch(() => setFailed(true)));
    return () => clearTimeout(timer);
  }, [part, failed]);

  return { data, failed: failed && data === undefined, retry: () => setFailed(false) };
}
