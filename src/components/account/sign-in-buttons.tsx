import type { ReactNode } from 'react';

import ProvidersWatch from './providers-watch';
import SignInChoices from './sign-in-choices';
import { signInWith } from './sign-in-with';

export default function SignInButtons(): ReactNode {
  return <SignInChoices signInWith={signInWith} ProvidersWatch={ProvidersWatch} />;
}
