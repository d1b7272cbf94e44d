import { useEffect, useEffectEvent } from 'react';

import type { ServerEvents } from '@contract/api/events';

import { useLinkState } from './use-session';

/** While this is false events are being missed, so poll, and fetch again when it turns true. */
export function useIsLive(): boolean {
  return useLinkState((state) => state.isLive);
}

export function useLiveEvent<E extends keyof ServerEvents>(
  event: E,
  listener: (...payload: Parameters<ServerEvents[E]>) => void,
): void {
  const socket = useLinkState((state) => state.link?.socket);
  const onEvent = useEffectEvent((name: string, ...payload: Parameters<ServerEvents[E]>) => {
    if (name === event) listener(...payload);
  });
  useEffect(() => {
    const hear = (name: string, ...payload: Parameters<ServerEvents[E]>): void => onEvent(name, ...payload);
    socket?.onAny(hear);
    return () => void socket?.offAny(hear);
  }, [socket]);
}
