import type { RecordType } from '@contract/records/table';

import { useSave } from '@/hooks/use-save';
import { counted } from '@/lib/text/counted';
import type { Committed } from '@/repositories/commit';
import { deleteRecords } from '@/repositories/records';

/** Deletes records and offers Undo. */
export function useDelete(
  type: RecordType,
  noun: string,
  plural?: string,
): (ids: readonly string[]) => Promise<Committed | undefined> {
  const save = useSave();
  return (ids) =>
    save((workspace) => deleteRecords(workspace, type, ids), {
      done: `${counted(ids.length, noun, plural)} deleted`,
      undo: true,
    });
}
