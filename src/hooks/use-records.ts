import { useSyncExternalStore } from 'react';

import type { Fields, RecordType, Saved } from '@contract/records/table';

import type { RecordStore } from '@/db/record-store';
import { readSettings } from '@/db/read-settings';

import { useWhileVisible } from './use-visible';
import { useWorkspace } from './use-workspace';

/** Redraws when `query` gives another value, so it must return something that the store keeps, or a primitive. */
export function useStoreQuery<R>(query: (store: RecordStore) => R): R {
  const { store } = useWorkspace();
  return useSyncExternalStore(useWhileVisible(store.subscribe), () => query(store));
}

export function useRecords<T extends RecordType>(type: T): readonly Saved<T>[] {
  return useStoreQuery(({ records }) => records.all(type));
}

export function useRecord<T extends RecordType>(
  type: T,
  id: string | null | undefined,
): Saved<T> | undefined {
  return useStoreQuery(({ records }) => (id ? records.get(type, id) : undefined));
}

export function useRecordsWhere<T extends RecordType, K extends keyof Saved<T> & string>(
  type: T,
  field: K,
  value: Saved<T>[K],
): readonly Saved<T>[] {
  return useStoreQuery(({ records }) => records.where(type, field, value));
}

export function useDeletedRecords<T extends RecordType>(type: T): readonly Saved<T>[] {
  return useStoreQuery(({ records }) => records.deleted(type));
}

export function useSettings(): Fields<'settings'> {
  return useStoreQuery(({ records }) => readSettings(records));
}
