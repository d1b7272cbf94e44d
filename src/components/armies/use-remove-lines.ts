import { useSave } from '@/hooks/use-save';
import { counted } from '@/lib/text/counted';
import { removeLines } from '@/repositories/armies';
import type { Committed } from '@/repositories/commit';

export function useRemoveLines(
  armyId: string,
): (lineIds: ReadonlySet<string>) => Promise<Committed | undefined> {
  const save = useSave();
  return (lineIds) =>
    save((workspace) => removeLines(workspace, armyId, lineIds), {
      done: `${counted(lineIds.size, 'unit')} removed from the army`,
      undo: true,
    });
}
