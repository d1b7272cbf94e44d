import { randomUUID } from 'expo-crypto';

import { openDeviceStorage } from '@/platform/device-storage';
import { tokenStore } from '@/platform/token-store';

import { Session, type SpaceFiles } from './session';

/** Every kind of file that follows a space when it is moved or erased. */
const SPACE_FILES: readonly SpaceFiles[] = [];

export async function openDeviceSession(apiUrl: string): Promise<Session> {
  const storage = await openDeviceStorage();
  return Session.open({ apiUrl, storage, tokens: tokenStore, files: SPACE_FILES, newId: randomUUID });
}
