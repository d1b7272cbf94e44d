import { useSegments } from 'expo-router';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';

import type { RecordStore } from '@/db/record-store';
import { afterPaint } from '@/platform/after-paint';
import { guideKeyboardFocus } from '@/platform/keyboard/focus';
import { keepOfflineCopy, requestDurableStorage } from '@/platform/offline-copy';
import { keepFirstHistoryEntry } from '@/platform/page';
import { diagnostics } from '@/services/diagnostics';

/** Fetching the offline copy would compete with the first screen and the preload of the rest. */
const SETTLED_AFTER_MS = 3000;

function logFailure(error: unknown): Promise<void> {
  return diagnostics.record('offline-copy.failed', error);
}

function doChores(): void {
  void diagnostics.refresh();
  keepOfflineCopy().catch(logFailure);
}

/** Looks after unread records, the diagnostics log, the keyboard's focus and the browser's copy of the app. It draws nothing. */
export default function Upkeep({ store }: { store: RecordStore | undefined }): ReactNode {
  const segments: string[] = useSegments();
  const route = `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;

  useLayoutEffect(() => diagnostics.setScreen(route), [route]);

  useEffect(() => guideKeyboardFocus(), []);

  useEffect(() => store && afterPaint(keepFirstHistoryEntry), [store]);

  useEffect(() => {
    const timer = setTimeout(doChores, SETTLED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  // Firefox asks the user, which makes sense only once there is something to keep.
  useEffect(() => {
    if (store) requestDurableStorage().catch(logFailure);
  }, [store]);

  useEffect(() => afterPaint(() => void store?.readRest()), [store]);

  return null;
}
