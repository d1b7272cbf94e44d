import { useFonts } from 'expo-font';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { NewerFormatError } from '@/db/migrations';
import { PreferencesContext } from '@/hooks/use-preference';
import { useProvided } from '@/hooks/use-provided';
import { useServices } from '@/hooks/use-services';
import { SessionContext } from '@/hooks/use-session';
import { FONT_FILES } from '@/platform/font-files';
import { hideSplash } from '@/platform/splash';
import { type Launch, launch } from '@/services/launch';

import FailureScreen from './failure-screen';
import SkinProvider from './skin-provider';

const STORAGE_ADVICE =
  'Sprueborn could not use the storage on this device. Nothing has been changed. Check that there is free space, then try again.';

/** Holds the splash until the fonts and the session are open, and offers a retry if storage fails. */
export default function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const preferences = useProvided(PreferencesContext);
  const [launched, setLaunched] = useState<Launch>();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const started = launched !== undefined && (fontsLoaded || fontError !== null);

  useLayoutEffect(() => void launch(services, preferences).then(setLaunched), [services, preferences]);

  useLayoutEffect(() => {
    if (started) hideSplash();
  }, [started]);

  if (!started) return null;
  if ('session' in launched) return <SessionContext value={launched.session}>{children}</SessionContext>;
  return (
    <SkinProvider tier="free">
      <FailureScreen
        title="Your collection could not be opened"
        message={launched.error instanceof NewerFormatError ? launched.error.message : STORAGE_ADVICE}
        onRetry={() => launch(services, preferences).then(setLaunched)}
      />
    </SkinProvider>
  );
}
