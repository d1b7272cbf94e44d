import { useState } from 'react';

import { reportFailure } from '@/services/feedback';

/** Long work holds the thread, so its spinner needs a frame to appear in first. */
export function nextFrame(): Promise<void> {
  return new Promise((resume) => requestAnimationFrame(() => setTimeout(resume)));
}

/** Runs one job at a time, and shows its failure. */
export function useBusy(): [busy: boolean, run: (job: () => Promise<unknown>) => void] {
  const [busy, setBusy] = useState(false);
  function run(job: () => Promise<unknown>): void {
    if (busy) return;
    setBusy(true);
    nextFrame()
      .then(job)
      .catch(reportFailure)
      .finally(() => setBusy(false));
  }
  return [busy, run];
}
