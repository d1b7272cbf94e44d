import { dequal } from 'dequal';

import { type Envelope, isDeleted } from '@contract/envelope';
import type { RecordType, Saved } from '@contract/records/table';

import type { RecordsWrite } from '../context';
import { readOnce } from './read-once';

/** Undefined stands for a record that is deleted, not yet made, or of no interest. */
export interface RecordChange<View> {
  id: string;
  before: View | undefined;
  after: View | undefined;
}

/** The records of a write in which what `view` reads has changed. A hook that gets none need not touch the database. */
export function changesOf<T extends RecordType, View>(
  { changes }: RecordsWrite,
  type: T,
  view: (record: Saved<T>) => View | undefined,
): RecordChange<View>[] {
  const read = (envelope?: Envelope): View | undefined =>
    envelope && !isDeleted(envelope) ? view(readOnce(type, envelope)) : undefined;

  return changes
    .filter(({ after }) => after.type === type)
    .map(({ before, after }) => ({ id: after.id, before: read(before), after: read(after) }))
    .filter(({ before, after }) => !dequal(before, after));
}

/** What the changed records were, and what they are. */
export function bothSides<View>(changes: RecordChange<View>[]): View[] {
  return changes.flatMap(({ before, after }) => [before, after]).filter((side) => side !== undefined);
}

/** The records of one type that a write leaves in some state, such as deleted. */
export function idsLeft(
  { changes }: RecordsWrite,
  type: RecordType,
  isSo: (envelope: Envelope) => boolean,
): string[] {
  return changes.filter(({ after }) => after.type === type && isSo(after)).map(({ after }) => after.id);
}
