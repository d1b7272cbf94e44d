import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import { useLayout } from '@/hooks/use-layout';
import { useUser } from '@/hooks/use-session';
import { pageOrigin } from '@/platform/page';
import { reportFailure } from '@/services/feedback';

/** Hands a link that opened in a phone's browser on to the installed app, where its user is already signed in. */
export default function OpenInApp({ path }: { path: string }): ReactNode {
  const { wide } = useLayout();
  const user = useUser();
  if (user || wide || !pageOrigin()) return null;
  return (
    <Button
      kind="text"
      icon="cellphone"
      label="Open in the installed app"
      onPress={() => openURL(`${Constants.expoConfig?.scheme}://${path}`).catch(reportFailure)}
    />
  );
}
