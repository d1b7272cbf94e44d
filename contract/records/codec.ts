import { dequal } from 'dequal/lite';

import { type Cell, type Envelope, isDeleted, newestStamp, nextStamp } from '@contract/envelope';
import type { Currency } from '@contract/vocabulary';

import { changedListCells, type ListItem, readList } from './list-cells';
import { priceCell, readPrice } from './price-cells';
import { type Fields, RECORD_TABLE, type RecordMeta, type RecordType, type Saved } from './table';

type Loose = Record<string, unknown>;

interface FieldLayout {
  name: string;
  fallback: unknown;
  /** A value of the kind that the field holds once it is set. */
  model: unknown;
  group: string | undefined;
  isList: boolean;
  isPrice: boolean;
}

const layouts = new Map<RecordType, FieldLayout[]>();

function layoutOf<T extends RecordType>(type: T): FieldLayout[] {
  let layout = layouts.get(type);
  if (!layout) {
    const { defaults, groups = {}, lists = [], prices = [], optionalNumbers = [] } = RECORD_TABLE[type];
    layout = Object.entries(defaults).map(([name, fallback]) => ({
      name,
      fallback,
      model: fallback ?? (optionalNumbers.some((field) => field === name) ? 0 : ''),
      group: Object.keys(groups).find((group) => groups[group].some((field) => field === name)),
      isList: lists.some((field) => field === name),
      isPrice: prices.some((field) => field === name),
    }));
    // A price is read after the currency that it is shown in.
    layout.sort((a, b) => Number(a.isPrice) - Number(b.isPrice));
    layouts.set(type, layout);
  }
  return layout;
}

function hasShapeOf(model: unknown, value: unknown): boolean {
  if (model === null) return true;
  if (Array.isArray(model)) return Array.isArray(value);
  if (value === null || typeof value !== typeof model) return false;
  if (typeof model !== 'object') return true;
  for (const key in model) if (!hasShapeOf((model as Loose)[key], (value as Loose)[key])) return false;
  return true;
}

function readField(cells: Envelope['cells'], { name, fallback, model, group, isList }: FieldLayout): unknown {
  if (isList) return readList(cells, name);
  // A record from before its fields were grouped holds each in a cell of its own.
  const value = group && cells[group] ? (cells[group][1] as Loose | null)?.[name] : cells[name]?.[1];
  if (value === undefined || value === fallback) return fallback;
  if (!hasShapeOf(model, value)) throw new TypeError(`The field ${name} holds the wrong kind of value`);
  return value;
}

/** Copies of one `blank` share its shape, which engines read far faster than an object grown key by key. */
function fillCopy<T extends RecordType>(type: T, blank: object, cells: Envelope['cells']): Fields<T> {
  const loose: Loose = { ...blank };
  for (const field of layoutOf(type)) {
    const { name, isPrice } = field;
    loose[name] = isPrice ? readPrice(cells[name], loose.currency as Currency) : readField(cells, field);
  }
  const fields = loose as Fields<T>;
  return RECORD_TABLE[type].reconcile?.(fields) ?? fields;
}

/** Throws on an envelope whose cells have the wrong shape. Ranges and formats are left to the zod schemas. */
export function readFields<T extends RecordType>(type: T, { cells }: Pick<Envelope, 'cells'>): Fields<T> {
  return fillCopy(type, RECORD_TABLE[type].defaults, cells);
}

const BLANK_META: RecordMeta = { id: '', createdAt: '', updatedAt: '', deletedAt: null };
const blankRecords: Partial<Record<RecordType, object>> = {};

export function readRecord<T extends RecordType>(type: T, envelope: Envelope): Saved<T> {
  const updatedAt = new Date(newestStamp(envelope)).toISOString();
  const createdAt = envelope.cells.createdAt?.[1];
  const blank = (blankRecords[type] ??= { ...RECORD_TABLE[type].defaults, ...BLANK_META });
  return Object.assign(fillCopy(type, blank, envelope.cells), {
    id: envelope.id,
    createdAt: typeof createdAt === 'string' ? createdAt : updatedAt,
    updatedAt,
    deletedAt: isDeleted(envelope) ? updatedAt : null,
  });
}

export type Patch<T extends RecordType> = Partial<Fields<T>> & { createdAt?: string };

/** A patch, or the way to make one from the record as it is when it is saved. */
export type Edit<T extends RecordType> = Patch<T> | ((record: Saved<T>) => Patch<T>);

/**
 * Stamps what a patch changes, making the record or bringing it back if need be.
 * Returns `held` itself when nothing changes.
 */
export function writeFields<T extends RecordType>(
  type: T,
  id: string,
  held: Envelope | undefined,
  patch: Patch<T>,
  now: number,
): Envelope {
  const stamp = nextStamp(held, now);
  const cells = held?.cells ?? {};
  const given: Loose = Object.fromEntries(Object.entries(patch).filter(([, value]) => value !== undefined));
  const current = readFields(type, { cells });
  const patched = { ...current, ...given };
  const before: Loose = current;
  const after: Loose = RECORD_TABLE[type].reconcile?.(patched) ?? patched;
  const changed: Record<string, Cell> = {};
  const layout = layoutOf(type);

  for (const { name, group, isList, isPrice } of layout) {
    if (!(name in given)) continue;
    if (isList) {
      Object.assign(
        changed,
        changedListCells(name, before[name] as ListItem[], after[name] as ListItem[], stamp),
      );
    } else if (isPrice) {
      // Converting a price stamps only the currency, so it outdates nobody's edit of the figure.
      const [amount, currency] = [after[name] as number | null, after.currency as Currency];
      if (amount !== readPrice(cells[name], currency)) changed[name] = priceCell(amount, currency, stamp);
    } else if (held && dequal(before[name], after[name])) {
      continue;
    } else if (group) {
      const members = layout
        .filter((field) => field.group === group)
        .map((field) => [field.name, after[field.name]]);
      changed[group] = [stamp, { ...(cells[group]?.[1] as Loose), ...Object.fromEntries(members) }];
    } else {
      changed[name] = [stamp, after[name]];
    }
  }
  // Restamping this cell outdates a delete without outdating anyone's edit.
  if (!held || isDeleted(held)) {
    changed.createdAt = [stamp, patch.createdAt ?? cells.createdAt?.[1] ?? new Date(now).toISOString()];
  }
  if (held && Object.keys(changed).length === 0) return held;
  return { ...held, type, id, cells: { ...cells, ...changed } };
}
