import type { ComponentProps, ReactNode } from 'react';

import type { Saved } from '@contract/records/table';

import CatalogueUnitPicker from '@/components/catalogue/catalogue-unit-picker';
import Text from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/labels';
import type { CatalogUnit } from '@/data/types';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { canLead, catalogueLine } from '@/lib/armies/edit-lines';
import { leaderOf, mayTake } from '@/lib/armies/followers';
import type { Group } from '@/lib/armies/groups';
import { describePoints } from '@/lib/armies/labels';
import { cataloguePoints } from '@/lib/armies/points';
import type { ArmyRules } from '@/lib/armies/rules';
import { sheetOf } from '@/lib/armies/sheet';
import { datasheetFacts } from '@/lib/catalogue/entry-facts';
import { mainFactionId } from '@/lib/catalogue/factions';
import { groupBy } from '@/lib/lists/group-by';
import { counted, joinFacts } from '@/lib/text/counted';
import { enlistCatalogueUnit, type RegimentTarget } from '@/repositories/armies';

function suggestionFor(
  regiment: Group | undefined,
  rules: ArmyRules,
): ComponentProps<typeof CatalogueUnitPicker>['suggested'] {
  const leader = regiment && leaderOf(regiment);
  return regiment && leader
    ? { title: `${leader.name} may take`, includes: mayTake(regiment, rules) }
    : { title: 'Heroes who can lead', includes: (unit) => canLead(unit, rules) };
}

/** Adds catalogue units, owned or not: to a regiment or, with no `target`, wherever they fit. */
export default function RecruitDialog({
  army,
  rules,
  target,
  onClose,
}: {
  army: Saved<'army'>;
  rules: ArmyRules;
  target?: RegimentTarget;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const { groups, entries, points, pointsLimit } = sheetOf(army, useRecords('ownedUnit'), rules);
  const regiment = groups.find(({ key }) => key === target?.regimentId);
  const listed = groupBy(entries, (entry) => entry.catalogUnitId);
  const factionId = army.factionId ?? entries.at(0)?.unit?.factionId ?? null;
  const founding = target?.regimentId === null;

  function factsOf(unit: CatalogUnit): string {
    const copies = listed.get(unit.id)?.length ?? 0;
    const cost = cataloguePoints(unit, catalogueLine(unit), copies + 1);
    const foreign = unit.factionId !== mainFactionId(factionId);
    const kind =
      foreign || unit.subFactionId || unit.legacy
        ? datasheetFacts(unit)
        : joinFacts(ROLE_LABELS[unit.role], counted(unit.minModels, 'model'));
    return joinFacts(describePoints(cost), kind, copies > 0 && `${copies} listed`);
  }

  return (
    <CatalogueUnitPicker
      title={founding ? 'Choose a leader' : (regiment?.title ?? 'Add from the catalogue')}
      system={army.system}
      factionId={factionId}
      suggested={target && suggestionFor(regiment, rules)}
      factsOf={factsOf}
      stayOpen={!founding}
      secondary={
        <Text variant="strong" tone={points > (pointsLimit ?? points) ? 'danger' : 'text'} aria-live="polite">
          {describePoints(points, pointsLimit)}
        </Text>
      }
      onPick={(unit) =>
        save((workspace) => enlistCatalogueUnit(workspace, army.id, unit, rules, target), {
          done: `${unit.name} added`,
          undo: true,
        })
      }
      onClose={onClose}
    />
  );
}
