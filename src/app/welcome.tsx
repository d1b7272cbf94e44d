import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** The app frame draws Welcome here until a workspace is open. This is what follows. */
export default function AfterWelcome(): ReactNode {
  return <Redirect href="/" />;
}
