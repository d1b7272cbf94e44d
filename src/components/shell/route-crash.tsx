import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import ShareDiagnosticsButton from '@/components/help/share-diagnostics-button';
import ErrorPanel from '@/components/ui/error-panel';
import Screen from '@/components/ui/screen';

import { useCrashReport } from './use-crash-report';

/** Takes the place of one route that throws, so that Back, the tabs and every other screen still work. */
export default function RouteCrash(crash: ErrorBoundaryProps): ReactNode {
  const report = useCrashReport(crash);
  return (
    <Screen title="Not shown" back="/">
      <ErrorPanel {...report} />
      <ShareDiagnosticsButton />
    </Screen>
  );
}
