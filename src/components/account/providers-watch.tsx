import { type ReactNode, useEffect } from 'react';

import type { Vendor } from '@contract/api/vendors';

import { useCapabilities } from '@/hooks/use-api';

/** Asks the API which providers are on, for buttons that are drawn before the API client has loaded. */
export default function ProvidersWatch({ onKnown }: { onKnown: (providers: Vendor[]) => void }): ReactNode {
  const providers = useCapabilities().data?.providers;
  useEffect(() => providers && onKnown(providers), [providers, onKnown]);
  return null;
}
