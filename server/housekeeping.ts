import { millisecondsInHour } from 'date-fns/constants';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from './context';

export async function housekeep(context: Context, stopping: AbortSignal): Promise<void> {
  for (const resource of context.resources) {
    await resource
      .housekeep?.(context, stopping)
      .catch((err) => context.log.error({ err }, 'Housekeeping failed'));
  }
}

/** Returns the function that stops it. */
export function startHousekeeping(context: Context): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const running = (async () => {
    while (!signal.aborted) {
      await housekeep(context, signal);
      await sleep(millisecondsInHour, null, { signal, ref: false }).catch(() => undefined);
    }
  })();
  return () => {
    controller.abort();
    return running;
  };
}
