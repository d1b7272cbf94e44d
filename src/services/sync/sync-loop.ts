import type { RecordStore } from '@/db/record-store';
import { backoffMs } from '@/lib/async/backoff';

import { diagnostics } from '../diagnostics';
import type { SyncEngine } from './sync-engine';

export interface SyncProgress {
  /** When a pass last succeeded since the app started. */
  syncedAt: number | null;
  /** Why the last pass failed. */
  failure: Error | null;
}

export interface SyncLoop {
  /** Pulls and pushes at once, even while backing off. Resolves when that is over, whether or not it worked. */
  syncNow(): Promise<void>;
}

/** Long enough for a burst of edits to share a push. */
const GATHER_MS = 30;
/** Catches what the socket missed, and stands in for it when it is down. */
const POLL_MS = 60_000;

/** Syncs at the start, after each edit and once a minute, until `signal` aborts. */
export function startSyncLoop(
  engine: SyncEngine,
  store: RecordStore,
  report: (progress: Partial<SyncProgress>) => void,
  signal: AbortSignal,
): SyncLoop {
  let running: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isGathering = false;
  let failures = 0;

  function schedule(task: () => Promise<void>, delay: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(task, delay);
  }

  function gather(): void {
    if (running || isGathering || failures > 0 || !engine.hasWork) return;
    isGathering = true;
    schedule(run, GATHER_MS);
  }

  function finish(progress: Partial<SyncProgress>): void {
    running = undefined;
    if (signal.aborted) return;
    if (progress.failure) void diagnostics.record('sync.failed', progress.failure);
    failures = progress.failure ? failures + 1 : 0;
    schedule(syncNow, failures > 0 ? backoffMs(failures) : POLL_MS);
    report(progress);
    gather();
  }

  function run(): Promise<void> {
    clearTimeout(timer);
    isGathering = false;
    running ??= engine.sync().then(
      () => finish({ failure: null, syncedAt: store.now() }),
      (failure: Error) => finish({ failure }),
    );
    return running;
  }

  async function syncNow(): Promise<void> {
    engine.expectChanges();
    await running;
    if (!signal.aborted) await run();
  }

  const unsubscribe = store.subscribe(gather);
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });
  void syncNow();
  return { syncNow };
}
