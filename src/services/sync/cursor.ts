import { dequal } from 'dequal/lite';

import type { PullAnswer } from '@contract/api/sync.schema';

import { CLOCK_OFFSET_NOTE, type RecordStore, type Rewrite } from '@/db/record-store';
import { spaceKeys } from '@/db/space-keys';
import { type Peaks, PEAKS_NOTE } from '@/repositories/check-limits';

const CURSOR_NOTE = 'cursor';
const REPAIRED_NOTE = 'repairedSetAside';
/** The note that counts this space's fresh starts. When it changes, the server may have lost uploaded files too. */
export const FRESH_STARTS_NOTE = 'freshStarts';

/** Another tab saved an answer first. Saving this one too could put the cursor behind an acknowledged push. */
export class OvertakenError extends Error {
  constructor() {
    super('Another tab is syncing this collection.');
    this.name = 'OvertakenError';
  }
}

/** The server read its clock between `sentAt` and now, so the offset moves only as far as that proves it wrong. */
function clockOffset(store: RecordStore, serverTime: number, sentAt: number): number {
  const known = store.note<number>(CLOCK_OFFSET_NOTE) ?? 0;
  return Math.max(serverTime - store.deviceTime(), Math.min(known, serverTime - sentAt));
}

/** A device knows only the peaks that its own edits reached, and the server only those that synced. */
function highestPeaks(store: RecordStore, { mostHeld }: PullAnswer): Peaks | undefined {
  const known = store.note<Peaks>(PEAKS_NOTE);
  const higher = Object.entries(mostHeld ?? {}).filter(([key, most]) => most > (known?.[key] ?? 0));
  return higher.length > 0 ? { ...known, ...Object.fromEntries(higher) } : known;
}

export function savedCursor(store: RecordStore): string | undefined {
  return store.note<string>(CURSOR_NOTE);
}

/** Saves an answer's records, cursor and clock offset in one write, if the saved cursor is the one it was asked from. */
export async function saveAnswer(
  store: RecordStore,
  { since, sentAt }: { since: string | undefined; sentAt: number },
  answer: PullAnswer,
  rewrites: Rewrite[],
): Promise<void> {
  const notes = Object.entries({
    [CURSOR_NOTE]: answer.cursor,
    [CLOCK_OFFSET_NOTE]: clockOffset(store, answer.serverTime, sentAt),
    [PEAKS_NOTE]: highestPeaks(store, answer),
  }).filter(([name, value]) => value !== store.note(name));
  const expect = new Map([[spaceKeys(store.space).notes + CURSOR_NOTE, JSON.stringify(since) ?? null]]);
  if (await store.rewrite(rewrites, Object.fromEntries(notes), { expect })) return;
  if (savedCursor(store) === since) await store.refresh();
  throw new OvertakenError();
}

function setAsideKeys(store: RecordStore): string[] {
  return store.setAside.map(({ key }) => key).sort();
}

/** A value was set aside since the last fresh start, so the server may hold a record that this device lacks. */
export function hasUnrepairedDamage(store: RecordStore): boolean {
  return !dequal(setAsideKeys(store), store.note(REPAIRED_NOTE) ?? []);
}

/** Drops the cursor and queues every record, so that everything is pulled and whatever the server lacks is pushed. */
export async function startAfresh(store: RecordStore): Promise<void> {
  await store.refresh();
  const requeue: Rewrite['apply'] = (held) => held && { envelope: held.envelope, mark: 'waiting' };
  await store.rewrite(
    store.records.everything().map(({ envelope: { type, id } }) => ({ type, id, apply: requeue })),
    {
      [CURSOR_NOTE]: undefined,
      [REPAIRED_NOTE]: setAsideKeys(store),
      [FRESH_STARTS_NOTE]: (store.note<number>(FRESH_STARTS_NOTE) ?? 0) + 1,
    },
  );
}
