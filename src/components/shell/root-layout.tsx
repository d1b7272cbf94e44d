import type { ReactNode } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSessionState } from '@/hooks/use-session';
import { WorkspaceContext } from '@/hooks/use-workspace';

import AppFrame from './app-frame';
import SkinProvider from './skin-provider';

export default function RootLayout(): ReactNode {
  const { guestTier } = useServices();
  const hasEntered = useSessionState((state) => state.hasEntered);
  const store = useSessionState((state) => state.store);
  const tier = useSessionState((state) => state.user?.tier) ?? guestTier;
  return (
    <SkinProvider tier={tier}>
      <WorkspaceContext value={hasEntered ? { store, tier } : null}>
        <AppFrame />
      </WorkspaceContext>
    </SkinProvider>
  );
}
