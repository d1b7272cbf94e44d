import type { ComponentProps, ReactNode } from 'react';

import OfflinePanel from '@/components/ui/offline-panel';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useUser } from '@/hooks/use-session';

import SignInPanel from './sign-in-panel';

/** Shows its children to a user who is signed in and online. `reason` tells a guest what signing in gives. */
export default function AccountGate({
  children,
  ...invitation
}: ComponentProps<typeof SignInPanel> & { children: ReactNode }): ReactNode {
  const user = useUser();
  const isOffline = useIsOffline();
  if (isOffline) return <OfflinePanel />;
  return user ? children : <SignInPanel {...invitation} />;
}
