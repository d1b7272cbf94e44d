import { and, eq, inArray, not } from 'drizzle-orm';

import { readFields, readRecord } from '@contract/records/codec';
import { SETTINGS_ID } from '@contract/records/settings';
import type { Fields, RecordType, Saved } from '@contract/records/table';

import type { Queries } from '../db/database';
import { storableText } from '../db/storable-text';
import { records } from './tables';

/** A user's undeleted records of one type: all of them, or those with these ids. A deleted parent hides none. */
export async function readRecords<T extends RecordType>(
  db: Queries,
  userId: string,
  type: T,
  ids?: string[],
): Promise<Saved<T>[]> {
  const rows = await db
    .select({ envelope: records.envelope })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        eq(records.type, type),
        not(records.deleted),
        ids && inArray(records.id, ids.map(storableText)),
      ),
    );
  return rows.map(({ envelope }) => readRecord(type, envelope));
}

export async function readUserSettings(db: Queries, userId: string): Promise<Fields<'settings'>> {
  const [settings] = await readRecords(db, userId, 'settings', [SETTINGS_ID]);
  return settings ?? readFields('settings', { cells: {} });
}
