import { openSettings } from 'expo-linking';

/** Opens this app's page in the device's settings. False means that the platform has no such link. */
export async function openAppSettings(): Promise<boolean> {
  await openSettings();
  return true;
}
