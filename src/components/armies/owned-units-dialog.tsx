import { type ReactNode, useState } from 'react';

import type { Saved } from '@contract/records/table';

import UnitPickerDialog from '@/components/collection/unit-picker-dialog';
import Cluster from '@/components/ui/cluster';
import FilterChip from '@/components/ui/filter-chip';
import { useRecordsWhere } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { unlistedUnits } from '@/lib/armies/edit-lines';
import type { ArmyRules } from '@/lib/armies/rules';
import { factionName, mainFactionId } from '@/lib/catalogue/factions';
import { byName } from '@/lib/collection/grouping';
import { counted } from '@/lib/text/counted';
import { enlistOwnedUnits } from '@/repositories/armies';

/** Bulk selection from the collection. It starts on the army's faction, where the user has any of it to add. */
export default function OwnedUnitsDialog({
  army,
  rules,
  onClose,
}: {
  army: Saved<'army'>;
  rules: ArmyRules;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const unlisted = unlistedUnits(army, useRecordsWhere('ownedUnit', 'system', army.system));
  const [anyFaction, setAnyFaction] = useState(false);
  const factionId = mainFactionId(army.factionId);
  const ofFaction = anyFaction ? [] : unlisted.filter((unit) => unit.factionId === factionId);

  return (
    <UnitPickerDialog
      title="Add from my units"
      units={byName(ofFaction.length > 0 ? ofFaction : unlisted)}
      multiple
      confirmLabel="Add to army"
      toolbar={
        ofFaction.length > 0 && (
          <Cluster>
            <FilterChip label={factionName(ofFaction[0].factionId)} onRemove={() => setAnyFaction(true)} />
          </Cluster>
        )
      }
      onChoose={(ids) =>
        save((workspace) => enlistOwnedUnits(workspace, army.id, ids, rules), {
          done: (added) => `${counted(added, 'unit')} added`,
          undo: true,
        })
      }
      onClose={onClose}
    />
  );
}
