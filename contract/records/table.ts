import { army } from './army';
import { ownedUnit, roleTarget, taughtBarcode } from './collection';
import type { RecordEntry } from './entry';
import { paint, recipe } from './paints';
import { photo } from './photo';
import { settings } from './settings';
import { budgetGoal, spendEntry } from './spending';
import { challenge, note, project, repairItem, session, stashItem } from './workbench';

const entries = {
  ownedUnit,
  army,
  paint,
  stashItem,
  recipe,
  project,
  session,
  repairItem,
  note,
  spendEntry,
  budgetGoal,
  challenge,
  photo,
  roleTarget,
  taughtBarcode,
  settings,
};

export type RecordType = keyof typeof entries;
type FieldsByType = { [T in RecordType]: (typeof entries)[T]['defaults'] };
export type Fields<T extends RecordType> = FieldsByType[T];

export interface RecordMeta {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
}

/** A record as screens and rules read it. */
export type Saved<T extends RecordType> = Fields<T> & RecordMeta;

/** Every record type that devices write. Storage, sync, limits, backup and export follow from it. */
export const RECORD_TABLE: { [T in RecordType]: RecordEntry<Fields<T>> } = entries;

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(entries, type);
}

export const RECORD_TYPES: RecordType[] = Object.keys(entries).filter(isRecordType);
