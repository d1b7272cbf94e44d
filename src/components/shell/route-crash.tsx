import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import ErrorPanel from '@/components/ui/error-panel';
import Screen from '@/components/ui/screen';

export const CRASH_MESSAGE = 'This screen could not be shown. Everything that you saved is still here.';

/** Takes the place of one route that throws, so that Back, the tabs and every other screen still work. */
export default function RouteCrash({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="Not shown" back="/">
      <ErrorPanel message={CRASH_MESSAGE} onRetry={retry} />
    </Screen>
  );
}
