import type { ReactNode } from 'react';

import { lazyPart, loadScreens } from '@/components/shell/lazy-screens';

import SignInChoices from './sign-in-choices';

const ProvidersWatch = lazyPart((screens) => screens.ProvidersWatch);

/** `SignInButtons` for the first screen. */
export default function WelcomeSignIn(): ReactNode {
  return (
    <SignInChoices
      signInWith={async (session, provider) => (await loadScreens()).signInWith(session, provider)}
      ProvidersWatch={ProvidersWatch}
    />
  );
}
