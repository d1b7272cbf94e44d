import { SETTINGS_ID } from '@contract/records/settings';

import { readSettings } from '@/db/read-settings';
import type { RecordStore } from '@/db/record-store';

const DEVICE_ZONE_NOTE = 'deviceTimeZone';

/**
 * Sets the account's time zone when it has none, or when this device has moved to another.
 * A device that merely sits in another zone leaves it be, so two devices never take turns at it.
 */
export async function shareTimeZone(store: RecordStore, timeZone: string): Promise<void> {
  const lastSeen = store.note<string>(DEVICE_ZONE_NOTE);
  if (lastSeen === timeZone || store.records.stored('settings', SETTINGS_ID)?.foreign) return;
  await store.write((draft) => {
    draft.notes.set(DEVICE_ZONE_NOTE, timeZone);
    if (lastSeen || !readSettings(draft.before).timeZone) draft.put('settings', SETTINGS_ID, { timeZone });
  });
}
