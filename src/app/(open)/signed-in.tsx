import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/components/ui/go-back';
import Loading from '@/components/ui/loading';

function leave(): void {
  goBack('/');
}

/** Where a sign-in's browser ends. Android opens it as a link too, over the screen that is finishing the sign-in. */
export default function SignedInRoute(): ReactNode {
  useFocusEffect(leave);
  return <Loading label="Signing in" />;
}
