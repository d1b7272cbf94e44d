import { isDeepStrictEqual } from 'node:util';

// What must survive, worked out from the edits alone. It shares no code with the app or the server.

const DELETED_MS_KEPT = 30 * 24 * 60 * 60 * 1000;

/** What a user did to one record. A field is a name, or "list/item" for one item of a list. */
export interface Edit {
  key: string;
  stamp: number;
  fields?: Record<string, unknown>;
  deletes?: boolean;
}

interface History {
  /** The latest stamp of each field, and the values that tie for it. */
  winners: Map<string, { stamp: number; values: unknown[] }>;
  editedAt: number;
  deletes: number[];
  /** Fields set up to here may have gone with a deletion that stood for 30 days. */
  purgedUpTo: number;
}

function fieldOf(record, field: string) {
  const [name, itemId] = field.split('/');
  return itemId ? (record[name].find((item) => (item.id ?? item) === itemId) ?? null) : record[name];
}

export class AccountModel {
  private readonly histories = new Map<string, History>();
  fieldsChecked = 0;

  add({ key, stamp, fields = {}, deletes }: Edit) {
    const history = this.histories.get(key) ?? {
      winners: new Map(),
      editedAt: 0,
      deletes: [],
      purgedUpTo: 0,
    };
    this.histories.set(key, history);
    if (deletes) history.deletes.push(stamp);
    else history.editedAt = Math.max(history.editedAt, stamp);
    for (const [field, value] of Object.entries(fields)) {
      const winner = history.winners.get(field);
      if (!winner || stamp > winner.stamp) history.winners.set(field, { stamp, values: [value] });
      else if (stamp === winner.stamp) winner.values.push(value);
    }
  }

  knows(key: string) {
    return this.histories.has(key);
  }

  /** Throws unless `shown`, every record of a fully synced account, is what the edits add up to. */
  check(shown: Map<string, object | undefined>, now: number) {
    for (const [key, history] of this.histories) {
      if (!shown.has(key)) throw new Error(`${key} is lost`);
      const record = shown.get(key);
      const deletedAt = Math.max(0, ...history.deletes);
      const isDeleted = deletedAt >= history.editedAt;
      const expired = history.deletes.filter((stamp) => now - stamp > DELETED_MS_KEPT);
      history.purgedUpTo = Math.max(history.purgedUpTo, ...expired);

      const expected = !isDeleted ? 'live' : expired.includes(deletedAt) ? 'purged' : 'deleted';
      const actual = !record ? 'purged' : record.deletedAt ? 'deleted' : 'live';
      if (actual !== expected) throw new Error(`${key} should be ${expected}, and is ${actual}`);
      // Every device has now seen the earlier deletes outdone, so they can no longer excuse a loss.
      history.deletes = isDeleted ? [deletedAt] : [];
      if (record) this.checkFields(key, record, history);
    }
  }

  private checkFields(key: string, record: object, { winners, purgedUpTo }: History) {
    for (const [field, { stamp, values }] of winners) {
      if (stamp <= purgedUpTo) continue;
      this.fieldsChecked++;
      const actual = fieldOf(record, field);
      if (values.some((value) => isDeepStrictEqual(value, actual))) continue;
      throw new Error(
        `An edit is lost: ${field} of ${key} should be ${JSON.stringify(values[0])}, and is ${JSON.stringify(actual)}`,
      );
    }
  }
}
