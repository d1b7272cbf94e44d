import type { ReactNode } from 'react';

import EmptyPanel from '@/components/ui/empty-panel';

import SignInButtons from './sign-in-buttons';

/** Signs a guest in without leaving the screen. */
export default function SignInPanel({ reason }: { reason: string }): ReactNode {
  return (
    <EmptyPanel
      icon="account-outline"
      title="Sign in to use this"
      message={`${reason} Everything on this device comes with you.`}
      testID="panel-sign-in"
    >
      <SignInButtons />
    </EmptyPanel>
  );
}
