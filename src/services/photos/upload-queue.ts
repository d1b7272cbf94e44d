import type { RecordStore } from '@/db/record-store';

const QUEUE_NOTE = 'photoUploads';

export interface QueuedUpload {
  id: string;
  /** Why the server would not take the picture. */
  refusal?: string;
}

/** The photos whose pictures the server is not known to hold. A deleted one stays, in case it is brought back. */
export function queuedUploads(store: RecordStore): QueuedUpload[] {
  return store.note<QueuedUpload[]>(QUEUE_NOTE) ?? [];
}

/** Takes `dropped` out of the queue, and puts `queued` at its end. */
export async function requeue(
  store: RecordStore,
  { queued = [], dropped = [] }: { queued?: QueuedUpload[]; dropped?: string[] },
): Promise<void> {
  const replaced = new Set([...dropped, ...queued.map(({ id }) => id)]);
  if (replaced.size === 0) return;
  await store.write((draft) =>
    draft.notes.set(QUEUE_NOTE, [...queuedUploads(store).filter(({ id }) => !replaced.has(id)), ...queued]),
  );
}

/** The server takes a picture only once it holds the photo's record and the record that the photo is of. */
function isExpected({ records }: RecordStore, id: string): boolean {
  const photo = records.get('photo', id);
  const parent = photo && records.parentOf('photo', photo);
  return !!parent && !records.stored('photo', id)?.mark && !records.stored(parent.type, parent.id)?.mark;
}

/** Until then a photo is counted as a waiting record, so none is counted twice. */
export function dueUploads(store: RecordStore): QueuedUpload[] {
  return queuedUploads(store).filter(({ id, refusal }) => !refusal && isExpected(store, id));
}

export function refusedUploads(store: RecordStore): QueuedUpload[] {
  return queuedUploads(store).filter(({ id, refusal }) => refusal && isExpected(store, id));
}
