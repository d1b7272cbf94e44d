import { dequal } from 'dequal/lite';

import type { Envelope } from '@contract/envelope';
import { readFields } from '@contract/records/codec';
import { isRecordType, RECORD_TABLE } from '@contract/records/table';

import { firstText, recordTitle } from '@/lib/text/record-title';

import type { Backup } from './format';

export interface RestoreItem {
  envelope: Envelope;
  change: 'added' | 'changed';
  /** The record type's label. */
  kind: string;
  title: string;
  /** The fields that would go back to the backup's value, as in "Status: primed → built". */
  differences: string[];
}

export interface RestorePlan {
  /** Changes first, since they are what can lose work. */
  items: RestoreItem[];
  unchanged: number;
}

type Values = Record<string, unknown>;

const LONGEST_SHOWN_VALUE = 30;
const PARENT_FIELDS = ['targetId', 'parentId', 'unitId'];

function valuesOf({ type, cells }: Envelope): Values {
  if (isRecordType(type)) return { ...readFields(type, { cells }) };
  return Object.fromEntries(Object.entries(cells).map(([name, [, value]]) => [name, value]));
}

function describeChange(field: string, now: unknown, then: unknown): string {
  const words = field.replace(/Id(?=s?$)/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  const label = words.charAt(0).toUpperCase() + words.slice(1);
  const values = [now, then].map((value) => value ?? 'none');
  const isShort = values.every(
    (value) => typeof value !== 'object' && String(value).length <= LONGEST_SHOWN_VALUE,
  );
  return isShort && !field.endsWith('Id') ? `${label}: ${values.join(' → ')}` : label;
}

function differencesOf(held: Envelope, saved: Envelope): RestoreItem['differences'] {
  const now = valuesOf(held);
  return Object.entries(valuesOf(saved)).flatMap(([field, then]) =>
    dequal(now[field], then) ? [] : describeChange(field, now[field], then),
  );
}

/** Catches what only a newer app can read. A list's order and its removed items are bookkeeping, not content. */
function lacksCellsOf(saved: Envelope, held: Envelope): boolean {
  const lists: readonly string[] = (isRecordType(saved.type) && RECORD_TABLE[saved.type].lists) || [];
  return Object.entries(saved.cells).some(
    ([name, [, value]]) =>
      value !== null &&
      name !== 'createdAt' &&
      !lists.includes(name) &&
      !dequal(value, held.cells[name]?.[1]),
  );
}

/** A restore only adds and changes: a record that the backup lacks is left alone. */
export function planRestore(
  { records }: Backup,
  liveRecord: (saved: Envelope) => Envelope | undefined,
): RestorePlan {
  const byId = new Map(records.map((record) => [record.id, record]));
  const titleOf = (envelope: Envelope): string | undefined => {
    const values = valuesOf(envelope);
    const parent = byId.get(firstText(values, PARENT_FIELDS) ?? '');
    return recordTitle(values) ?? (parent && recordTitle(valuesOf(parent)));
  };

  const items = records.flatMap((envelope): RestoreItem | [] => {
    const held = liveRecord(envelope);
    const differences = held ? differencesOf(held, envelope) : [];
    if (held && differences.length === 0 && !lacksCellsOf(envelope, held)) return [];
    const kind = isRecordType(envelope.type) ? RECORD_TABLE[envelope.type].label : 'From a newer version';
    return {
      envelope,
      change: held ? 'changed' : 'added',
      kind,
      title: titleOf(envelope) ?? kind,
      differences,
    };
  });
  items.sort((a, b) => Number(a.change === 'added') - Number(b.change === 'added'));
  return { items, unchanged: records.length - items.length };
}
