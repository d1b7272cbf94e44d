import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { diagnostics } from '@/services/diagnostics';

/** Logs a crash, and gives what its error panel shows. */
export function useCrashReport({ error, retry }: ErrorBoundaryProps): { message: string; onRetry(): void } {
  useEffect(() => void diagnostics.record('screen.crashed', error), [error]);
  return {
    message: 'This screen could not be shown. Everything that you saved is still here.',
    onRetry: retry,
  };
}
