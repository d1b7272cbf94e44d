import { type ReactNode, useState } from 'react';

import type { Saved } from '@contract/records/table';

import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';
import IconButton from '@/components/ui/icon-button';
import LinkedNotes from '@/components/workbench/notes/linked-notes';
import { useFactionColours } from '@/hooks/use-faction-colours';
import { useRecords } from '@/hooks/use-records';
import { selectableRow, type Selection } from '@/hooks/use-selection';
import type { ArmyRules } from '@/lib/armies/rules';
import { sheetOf } from '@/lib/armies/sheet';
import type { RegimentTarget } from '@/repositories/armies';

import ArmyBadges from './army-badges';
import ArmyDialog from './army-dialog';
import ArmyLines from './army-lines';
import LineDialog from './line-dialog';
import RecruitDialog from './recruit-dialog';

const FIRST_STEP = {
  primary: 'Pick units that you own, or plan ahead with units from the catalogue.',
  secondary: 'Start a regiment with a hero, or pick units that you own and they will form up.',
};

export default function EditableLines({
  army,
  rules,
  selection,
}: {
  army: Saved<'army'>;
  rules: ArmyRules;
  selection: Selection;
}): ReactNode {
  const sheet = sheetOf(army, useRecords('ownedUnit'), rules);
  const colours = useFactionColours();
  const [editedId, setEditedId] = useState<string>();
  const [target, setTarget] = useState<RegimentTarget>();
  const [editingDetails, setEditingDetails] = useState(false);
  const edited = sheet.entries.find(({ id }) => id === editedId);

  return (
    <>
      <ArmyLines
        sheet={sheet}
        colour={colours.get(army.factionId ?? '')}
        badge={<ArmyBadges id={army.id} />}
        rowOf={({ id }) => selectableRow(selection, id, () => setEditedId(id))}
        actionOf={({ kind, key, title }) =>
          kind === 'regiment' && (
            <IconButton
              icon="plus"
              label={`Add to ${title}`}
              onPress={() => setTarget({ regimentId: key })}
            />
          )
        }
        onEditExtra={() => setEditingDetails(true)}
        empty={<EmptyPanel icon="armies" title="No units yet" message={FIRST_STEP[army.system]} />}
        footer={
          <>
            {army.system === 'secondary' && (
              <Button
                kind="outlined"
                icon="plus"
                label="New regiment"
                onPress={() => setTarget({ regimentId: null })}
                testID="button-new-regiment"
              />
            )}
            <LinkedNotes link="armyId" id={army.id} />
          </>
        }
      />
      {edited && (
        <LineDialog
          key={edited.id}
          armyId={army.id}
          sheet={sheet}
          entry={edited}
          onClose={() => setEditedId(undefined)}
        />
      )}
      {editingDetails && <ArmyDialog army={army} onClose={() => setEditingDetails(false)} />}
      {target && (
        <RecruitDialog army={army} rules={rules} target={target} onClose={() => setTarget(undefined)} />
      )}
    </>
  );
}
