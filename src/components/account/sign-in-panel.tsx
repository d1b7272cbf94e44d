import type { ReactNode } from 'react';

import EmptyPanel from '@/components/ui/empty-panel';

import SignInButtons from './sign-in-buttons';

/** Signs a guest in without leaving the screen. */
export default function SignInPanel({
  to,
  reason,
}: {
  /** Completes the title, "Sign in to…". */
  to: string;
  reason: string;
}): ReactNode {
  return (
    <EmptyPanel
      icon="account-outline"
      title={`Sign in to ${to}`}
      message={`${reason} Everything on this device comes with you.`}
      testID="panel-sign-in"
    >
      <SignInButtons />
    </EmptyPanel>
  );
}
