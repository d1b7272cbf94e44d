import type { ReactNode } from 'react';

import { INPUT_LIMITS } from '@contract/input-limits';
import { MOST_POINTS } from '@contract/records/army.schema';

import Button from '@/components/ui/button';
import Chip from '@/components/ui/chip';
import Cluster from '@/components/ui/cluster';
import Dialog from '@/components/ui/dialog';
import Field from '@/components/ui/field';
import LiveField from '@/components/ui/form/live-field';
import IconButton from '@/components/ui/icon-button';
import Stepper from '@/components/ui/stepper';
import { useSave } from '@/hooks/use-save';
import { type LinePatch, reinforcing, resizing } from '@/lib/armies/edit-lines';
import type { Entry } from '@/lib/armies/entries';
import { describeNextSteps, describePoints } from '@/lib/armies/labels';
import { cataloguePoints } from '@/lib/armies/points';
import type { ArmySheet } from '@/lib/armies/sheet';
import { optionalWholeNumberField } from '@/lib/forms/whole-number-field';
import { counted } from '@/lib/text/counted';
import { copyLine, editLine } from '@/repositories/armies';
import type { Committed } from '@/repositories/commit';

import ProblemNotes from './problem-notes';
import RegimentFields from './regiment-fields';
import { useRemoveLines } from './use-remove-lines';

const pointsField = optionalWholeNumberField(0, MOST_POINTS);

function SizeChips({ entry, onEdit }: { entry: Entry; onEdit: (patch: LinePatch) => void }): ReactNode {
  const { unit, reinforced } = entry;
  if (reinforced || unit?.canReinforce) {
    return (
      <Chip
        label="Reinforced"
        checked={reinforced}
        onPress={() => onEdit(reinforcing(entry, !reinforced))}
        testID="chip-reinforced"
      />
    );
  }
  if (!unit || unit.sizes.length === 1) return null;
  return unit.sizes.map(({ models }) => (
    <Chip
      key={models}
      label={counted(models, 'model')}
      checked={models === entry.models}
      onPress={() => onEdit({ models })}
    />
  ));
}

/** Edits one line. Each change saves as it is made. */
export default function LineDialog({
  armyId,
  sheet,
  entry,
  onClose,
}: {
  armyId: string;
  sheet: ArmySheet;
  entry: Entry;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const removeLines = useRemoveLines(armyId);
  const { id, name, unit } = entry;
  const listed = unit && cataloguePoints(unit, entry, entry.copy);

  function edit(patch: LinePatch): Promise<Committed | undefined> {
    return save((workspace) => editLine(workspace, armyId, id, patch));
  }

  function addCopy(): void {
    onClose();
    void save((workspace) => copyLine(workspace, armyId, id), { done: `${name} added again`, undo: true });
  }

  function remove(): void {
    onClose();
    void removeLines(new Set([id]));
  }

  return (
    <Dialog
      title={name}
      onClose={onClose}
      dismissLabel="Done"
      secondary={
        <>
          <IconButton
            icon="delete-outline"
            label="Remove from army"
            tone="danger"
            onPress={remove}
            testID="button-remove-line"
          />
          <Button kind="outlined" label="Add another" onPress={addCopy} testID="button-copy-line" />
        </>
      }
      testID="dialog-line"
    >
      <ProblemNotes problems={sheet.problems.filter(({ at }) => at === id)} />
      <Field label="Models" hint={describeNextSteps(entry)}>
        <Cluster>
          <Stepper
            label="Models"
            value={entry.models}
            min={1}
            max={INPUT_LIMITS.models}
            onChange={(models) => edit(resizing(entry, models))}
            testID="stepper-models"
          />
          <SizeChips entry={entry} onEdit={edit} />
        </Cluster>
      </Field>
      {sheet.system === 'secondary' && <RegimentFields armyId={armyId} groups={sheet.groups} entry={entry} />}
      <LiveField
        label="Points"
        value={String(entry.points ?? '')}
        placeholder={listed?.toString()}
        hint={
          listed === undefined
            ? 'This unit is not in the catalogue, so it has only the points that you give it.'
            : `Leave blank for the catalogue’s ${describePoints(listed)}, or enter a total with enhancements and wargear.`
        }
        inputMode="numeric"
        schema={pointsField}
        onSave={(points) => edit({ points })}
        testID="field-line-points"
      />
    </Dialog>
  );
}
