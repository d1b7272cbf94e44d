import { settings, SETTINGS_ID } from '@contract/records/settings';
import type { Fields } from '@contract/records/table';

import { dayOf } from '@/lib/dates/days';

import type { Draft } from './draft';
import type { RecordReader } from './record-index';

export function readSettings(records: RecordReader): Fields<'settings'> {
  return records.get('settings', SETTINGS_ID) ?? settings.defaults;
}

/** The user's calendar day at the moment of a draft. */
export function draftDay(draft: Draft): string {
  return dayOf(draft.now, readSettings(draft.before).timeZone);
}
