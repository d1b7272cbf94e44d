import { randomUUID } from 'expo-crypto';

import type { KeyValueStorage } from '@/platform/key-value';
import { pictureFiles } from '@/platform/picture-files';
import { sha256 } from '@/platform/sha256';
import { tokenStore } from '@/platform/token-store';

import { Session, type SpaceFiles } from './session';

/** Every kind of file that follows a space when it is moved or erased. */
const SPACE_FILES: readonly SpaceFiles[] = [pictureFiles];

/** `apiUrl` is empty in a build that has no API. */
export function openDeviceSession(storage: KeyValueStorage, apiUrl: string): Promise<Session> {
  return Session.open({ apiUrl, storage, tokens: tokenStore, files: SPACE_FILES, newId: randomUUID, sha256 });
}
