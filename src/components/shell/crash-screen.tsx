import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { diagnostics } from '@/services/diagnostics';

import FailureScreen from './failure-screen';
import { CRASH_MESSAGE } from './route-crash';
import SkinProvider from './skin-provider';

export default function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => void diagnostics.record('screen.crashed', error), [error]);
  return (
    <SkinProvider tier="free">
      <FailureScreen message={CRASH_MESSAGE} onRetry={retry} />
    </SkinProvider>
  );
}
