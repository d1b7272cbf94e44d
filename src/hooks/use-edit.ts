import type { Edit } from '@contract/records/codec';
import type { RecordType } from '@contract/records/table';

import type { Committed } from '@/repositories/commit';
import { updateRecords } from '@/repositories/records';

import { useSave } from './use-save';

/** Saves a change to one record. With `done`, it says so and offers Undo. */
export function useEdit<T extends RecordType>(
  type: T,
  id: string,
): (patch: Edit<T>, done?: string) => Promise<Committed | undefined> {
  const save = useSave();
  return (patch, done) =>
    save((workspace) => updateRecords(workspace, type, [id], patch), { done, undo: Boolean(done) });
}
