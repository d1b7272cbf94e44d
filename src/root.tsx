import { type ReactNode, useState } from 'react';

import StorageGate from './components/shell/storage-gate';
import { PreferencesContext } from './hooks/use-preference';
import { ServicesContext } from './hooks/use-services';
import { createPreferences } from './services/preferences';
import type { Services } from './services/services';

/** Holds what lives as long as the app does. */
export default function Root({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [preferences] = useState(createPreferences);
  return (
    <ServicesContext value={services}>
      <PreferencesContext value={preferences}>
        <StorageGate>{children}</StorageGate>
      </PreferencesContext>
    </ServicesContext>
  );
}
