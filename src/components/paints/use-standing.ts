import { useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import type { Paint } from '@/lib/paints/paint';
import { keepPaints } from '@/repositories/paints';
import { deleteRecords } from '@/repositories/records';

export type Standing = 'owned' | 'wanted';

export const STANDING_OPTIONS = [
  { value: 'owned', label: 'Owned' },
  { value: 'wanted', label: 'Wanted' },
] as const;

/** Whether the user owns or wants a paint. Setting it to null takes the paint out of theirs, with Undo. */
export function useStanding(paint: Paint): [Standing | null, (standing: Standing | null) => void] {
  const save = useSave();
  const held = useRecord('paint', paint.id);

  function set(standing: Standing | null): void {
    if (standing) return void save((workspace) => keepPaints(workspace, [paint], standing === 'owned'));
    void save((workspace) => deleteRecords(workspace, 'paint', [paint.id]), {
      done: `${paint.name} removed`,
      undo: true,
    });
  }

  if (!held) return [null, set];
  return [held.owned ? 'owned' : 'wanted', set];
}
