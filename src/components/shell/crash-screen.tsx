import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import FailureScreen from './failure-screen';
import SkinProvider from './skin-provider';
import { useCrashReport } from './use-crash-report';

export default function CrashScreen(crash: ErrorBoundaryProps): ReactNode {
  const report = useCrashReport(crash);
  return (
    <SkinProvider tier="free">
      <FailureScreen {...report} />
    </SkinProvider>
  );
}
