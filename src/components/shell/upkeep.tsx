import { type ReactNode, useEffect } from 'react';

import type { RecordStore } from '@/db/record-store';
import { afterPaint } from '@/platform/after-paint';
import { guideKeyboardFocus } from '@/platform/keyboard/focus';
import { keepFirstHistoryEntry } from '@/platform/page';

import { useDiagnosticsLog } from './use-diagnostics-log';
import { useOfflineCopy } from './use-offline-copy';

/** Starts the app-wide work that cannot wait for `Background`. Each navigation redraws it, so it draws nothing. */
export default function Upkeep({ store }: { store: RecordStore | undefined }): ReactNode {
  useDiagnosticsLog();
  useOfflineCopy(store);
  useEffect(() => guideKeyboardFocus(), []);

  useEffect(() => {
    if (!store) return;
    return afterPaint(() => {
      keepFirstHistoryEntry();
      void store.readRest();
    });
  }, [store]);

  return null;
}
