import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/lib/async/serial-queue';
import { faultsOf } from '@/lib/diagnostics/fault';
import { type Incident, type IncidentEvent, parseLog, tidyLog } from '@/lib/diagnostics/incidents';
import type { KeyValueStorage } from '@/platform/key-value';

const KEY = 'diagnostics';

export interface Diagnostics {
  /** Oldest first. */
  state: StoreApi<{ incidents: Incident[] }>;
  keepIn(storage: KeyValueStorage): void;
  setScreen(route: string): void;
  /** Never rejects. What cannot be written stays in memory, and goes with the next write. */
  record(event: IncidentEvent, error: unknown): Promise<void>;
  /** Reads the stored log, and drops what has grown too old from it. */
  refresh(): Promise<void>;
  clear(): Promise<void>;
}

export function createDiagnostics(clock: () => number = () => Date.now()): Diagnostics {
  const state: Diagnostics['state'] = createStore(() => ({ incidents: [] }));
  const enqueue = createSerialQueue();
  let storage: KeyValueStorage | undefined;
  let stored: Incident[] = [];
  let unwritten: Incident[] = [];
  let screen = '/';

  async function write(fresh: Incident[]): Promise<void> {
    unwritten = tidyLog([...unwritten, ...fresh], clock());
    let incidents = tidyLog([...stored, ...unwritten], clock());
    try {
      await storage?.update([KEY], ([held]) => {
        stored = parseLog(held, clock());
        incidents = tidyLog([...stored, ...unwritten], clock());
        const text = incidents.length > 0 ? JSON.stringify(incidents) : null;
        return new Map(text === held ? [] : [[KEY, text]]);
      });
      if (storage) [stored, unwritten] = [incidents, []];
    } catch {
      // A full device is among the things that this log is for.
    }
    state.setState({ incidents });
  }

  return {
    state,
    keepIn: (opened) => void (storage = opened),
    setScreen: (route) => void (screen = route),
    refresh: () => enqueue(() => write([])),

    record(event, error) {
      const at = new Date(clock()).toISOString();
      const incident = { event, at, times: 1, screen, faults: faultsOf(error) };
      return enqueue(() => write([incident]));
    },

    clear: () =>
      enqueue(async () => {
        await storage?.update([], () => new Map([[KEY, null]]));
        [stored, unwritten] = [[], []];
        state.setState({ incidents: [] });
      }),
  };
}

/** This device's log of what went wrong. It leaves the device only when the user shares it. */
export const diagnostics = createDiagnostics();
