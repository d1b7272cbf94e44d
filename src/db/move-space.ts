import { mergeEnvelopes } from '@contract/envelope';

import type { KeyValueStorage, Writes } from '@/platform/key-value';

import { NewerFormatError } from './migrations';
import type { RecordStore, Rewrite } from './record-store';
import { spaceKeys } from './space-keys';
import { decodeStored } from './stored-value';

/** The note that says that a space holds records which were moved in and have yet to be uploaded. */
export const MOVED_IN_NOTE = 'movedIn';

interface Move {
  rewrites: Rewrite[];
  notes: Record<string, unknown>;
  writes: Writes;
}

/** A list, such as the pictures still to upload, keeps both sides. Otherwise the target's note stands. */
function joinNotes(held: unknown, moved: unknown): unknown {
  return Array.isArray(held) && Array.isArray(moved) ? [...held, ...moved] : (held ?? moved);
}

function planMove(entries: [string, string][], space: string, target: RecordStore): Move {
  const from = spaceKeys(space);
  const to = spaceKeys(target.space);
  const move: Move = { rewrites: [], notes: {}, writes: new Map() };
  for (const [key, text] of entries) {
    move.writes.set(key, null);
    try {
      if (key.startsWith(from.records)) {
        const { envelope } = decodeStored(key.slice(from.records.length), text);
        move.notes[MOVED_IN_NOTE] = true;
        move.rewrites.push({
          type: envelope.type,
          id: envelope.id,
          apply: (held) => ({ envelope: mergeEnvelopes(held?.envelope, envelope), mark: 'waiting' }),
        });
      } else if (key.startsWith(from.notes)) {
        const name = key.slice(from.notes.length);
        move.notes[name] ??= joinNotes(target.note(name), JSON.parse(text));
      } else {
        move.writes.set(to.root + key.slice(from.root.length), text);
      }
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      move.writes.set(`${to.setAside}${key}/${target.now()}`, text);
    }
  }
  return move;
}

/** Empties a space into `target`, ids and stamps kept, in one all-or-nothing write that includes `also`. */
export async function moveSpace(
  storage: KeyValueStorage,
  space: string,
  target: RecordStore,
  also: Writes,
): Promise<void> {
  let isMoved = false;
  // It goes round again only when an edit landed between the read and the write.
  while (!isMoved) {
    const entries = await storage.readPrefix(spaceKeys(space).root);
    const { rewrites, notes, writes } = planMove(entries, space, target);
    isMoved = await target.rewrite(rewrites, notes, {
      expect: new Map(entries),
      also: new Map([...writes, ...also]),
    });
  }
}
