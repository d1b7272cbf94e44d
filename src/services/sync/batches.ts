import { type Envelope, isDeleted } from '@contract/envelope';
import { INPUT_LIMITS } from '@contract/input-limits';

import type { IndexedRecord } from '@/db/record-index';
import { sortBy } from '@/lib/lists/sort-by';

/** At three bytes a character at most, this is well inside the API's limit, and gets through on a weak signal. */
const BATCH_CHARACTERS = INPUT_LIMITS.pushBytes / 10;

function turnOf({ envelope, view }: IndexedRecord): string {
  return isDeleted(envelope) ? '' : (view?.createdAt ?? '');
}

/** Deletes go first, as they free room; then the oldest, so that it is the newest that a full plan refuses. */
export function* batchesOf(records: readonly IndexedRecord[]): Generator<Envelope[]> {
  let batch: Envelope[] = [];
  let characters = 0;
  for (const { envelope } of sortBy(records, turnOf)) {
    const { length } = JSON.stringify(envelope);
    if (
      batch.length === INPUT_LIMITS.pushRecords ||
      (batch.length > 0 && characters + length > BATCH_CHARACTERS)
    ) {
      yield batch;
      batch = [];
      characters = 0;
    }
    batch.push(envelope);
    characters += length;
  }
  if (batch.length > 0) yield batch;
}

/** Room for the cursor and the socket's id. */
const WRAPPER_BYTES = 1024;

/** Only a batch of one huge record can be. */
export function isOversized(batch: Envelope[]): boolean {
  return (
    batch.length === 1 &&
    new TextEncoder().encode(JSON.stringify(batch)).length > INPUT_LIMITS.pushBytes - WRAPPER_BYTES
  );
}
