import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Tier } from '@contract/tiers';

import type { Workspace } from '@/repositories/commit';
import Root from '@/root';
import { deviceServices } from '@/services/device-services';
import { feedback } from '@/services/feedback';
import type { Services } from '@/services/services';
import { openDeviceSession } from '@/services/session/device-session';

import { seedSample } from '../../../dev/samples';

configure({ asyncUtilTimeout: 5000 });

interface Start {
  path?: string;
  tier?: Tier;
  services?: Partial<Services>;
}

/** Starts the app on whatever the device holds, and waits for a screen's title. */
async function startApp({ path = '/', tier = 'free', services }: Start) {
  const handedIn = { ...deviceServices, guestTier: tier, ...services };
  feedback.setState(feedback.getInitialState());
  const app = renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <Root services={handedIn}>{children}</Root>,
  });
  await screen.findAllByRole('heading');
  return app;
}

/** Starts the app on a fresh device, as a guest unless `guest` is false. */
export async function renderApp({
  guest = true,
  sample,
  seed,
  ...start
}: Start & { guest?: boolean; sample?: number; seed?(workspace: Workspace): Promise<unknown> } = {}) {
  jest.useRealTimers();
  await AsyncStorage.clear();
  const session = await openDeviceSession(await deviceServices.openStorage(), '');
  if (guest) await session.continueAsGuest();
  const { store } = session.state.getState();
  if (sample) await seedSample(store, sample);
  await seed?.({ store, tier: start.tier ?? 'free' });
  session.close();
  return startApp(start);
}

export function restartApp(start: Start = {}) {
  screen.unmount();
  return startApp(start);
}
