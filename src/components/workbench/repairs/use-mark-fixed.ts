import { useSave } from '@/hooks/use-save';
import { counted } from '@/lib/text/counted';
import type { Committed } from '@/repositories/commit';
import { updateRecords } from '@/repositories/records';

/** Marks repairs fixed or, given false, puts them back in the queue. */
export function useMarkFixed(): (ids: readonly string[], fixed: boolean) => Promise<Committed | undefined> {
  const save = useSave();
  return (ids, fixed) =>
    save((workspace) => updateRecords(workspace, 'repairItem', ids, { fixed }), {
      done: `${counted(ids.length, 'repair')} ${fixed ? 'marked fixed' : 'reopened'}`,
      undo: true,
    });
}
