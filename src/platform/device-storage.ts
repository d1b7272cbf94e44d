import AsyncStorage from '@react-native-async-storage/async-storage';

import { createJournalledStorage } from './journalled-storage';
import type { KeyValueStorage } from './key-value';

// One instance, because the journal relies on being the only writer.
const storage = createJournalledStorage(AsyncStorage);

export async function openDeviceStorage(): Promise<KeyValueStorage> {
  return storage;
}
