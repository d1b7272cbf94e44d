import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import FailureScreen from './failure-screen';
import SkinProvider from './skin-provider';

export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <SkinProvider tier="free">
      <FailureScreen
        message="This screen could not be shown. Everything that you saved is still here."
        onRetry={retry}
      />
    </SkinProvider>
  );
}
