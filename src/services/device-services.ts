import { openDeviceStorage } from '@/platform/device-storage';
import { pageOrigin } from '@/platform/page';

import type { Services } from './services';

export const deviceServices: Services = {
  openStorage: openDeviceStorage,
  apiUrl: process.env.EXPO_PUBLIC_API_URL || pageOrigin(),
  guestTier: 'free',
  billing: null,
};
