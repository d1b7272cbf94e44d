import { useState } from 'react';

import { useBusy } from '@/hooks/use-busy';
import { UnreadableFileError } from '@/lib/files/unreadable';
import { readImport } from '@/lib/imports/read-import';
import { pickFile } from '@/platform/files';

import { showPreview } from './pending-import';

export function reasonOf(error: unknown): string {
  return error instanceof UnreadableFileError
    ? error.reason
    : 'The file or the catalogue could not be opened. Check your connection and try again.';
}

/** Picks a file and opens its preview, or gives the reason why it cannot be read. */
export function useFileImport(): { choose(): void; busy: boolean; failure: string | null; dismiss(): void } {
  const [busy, run] = useBusy();
  const [failure, setFailure] = useState<string | null>(null);
  const fail = (error: unknown): void => setFailure(reasonOf(error));

  function choose(): void {
    setFailure(null);
    pickFile().then((file) => file && run(() => readImport(file).then(showPreview).catch(fail)), fail);
  }
  return { choose, busy, failure, dismiss: () => setFailure(null) };
}
