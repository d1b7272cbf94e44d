import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { startLoading } from './components/shell/lazy-screens';
import { startsElsewhere } from './platform/page';
import { holdSplash } from './platform/splash';
import { onUncaughtError } from './platform/uncaught-errors';
import Root from './root';
import { diagnostics } from './services/diagnostics';
import type { Services } from './services/services';

const routes = require.context('./app', true, /\.tsx?$/);

/** Starts the app on the services that an entry hands in. `Overlay` is drawn above every screen. */
export function startApp(services: Services, Overlay?: ComponentType): void {
  onUncaughtError((error) => diagnostics.record('app.crashed', error));
  void holdSplash();
  registerRootComponent(() => (
    <Root services={services}>
      <ExpoRoot context={routes} />
      {Overlay && <Overlay />}
    </Root>
  ));
  // Not sooner: Expo installs its loader of lazy modules when it is first used, just above.
  if (startsElsewhere()) startLoading();
}
