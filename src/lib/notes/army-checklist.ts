import type { Fields, Saved } from '@contract/records/table';
import type { ChecklistItem } from '@contract/records/workbench.schema';

import { musterOf } from '@/lib/armies/muster';
import { type OwnedUnit, unitName } from '@/lib/collection/shown-unit';
import { counted } from '@/lib/text/counted';
import { fitName, tidy } from '@/lib/text/tidy';

/** What stands between an army and the table. An item's id follows from its cause, so none is added twice. */
export function armyChecklist(
  army: Pick<Fields<'army'>, 'lines'>,
  units: readonly OwnedUnit[],
  repairs: readonly Saved<'repairItem'>[],
): ChecklistItem[] {
  const { lines, used } = musterOf(army.lines, units);
  const fielded = new Map(units.filter(({ id }) => used.has(id)).map((unit) => [unit.id, unitName(unit)]));
  const items: ChecklistItem[] = [];
  const add = (id: string, text: string): void => void items.push({ id, text, done: false });

  for (const { id, name, models, stages, missing } of lines) {
    if (missing > 0) add(`get-${id}`, `Get ${name} (${counted(missing, 'model')})`);
    const unfinished = models - stages.finished;
    if (unfinished > 0) add(`finish-${id}`, `Finish ${name} (${counted(unfinished, 'model')})`);
  }
  for (const { id, unitId, note, fixed } of repairs) {
    if (fixed || !fielded.has(unitId)) continue;
    add(`repair-${id}`, fitName([`Repair ${fielded.get(unitId)}`, tidy(note)].filter(Boolean).join(': ')));
  }
  return items;
}
