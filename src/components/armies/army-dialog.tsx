import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { armySchema, MOST_POINTS } from '@contract/records/army.schema';
import type { Saved } from '@contract/records/table';
import { type GameSystem, SYSTEMS } from '@contract/vocabulary';

import FormChoice from '@/components/ui/form/form-choice';
import FormText from '@/components/ui/form/form-text';
import FormWholeNumber from '@/components/ui/form/form-whole-number';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { type Option, optionsOf } from '@/components/ui/option';
import RecordDialog from '@/components/ui/records/record-dialog';
import RowGroup from '@/components/ui/row-group';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import SwitchRow from '@/components/ui/switch-row';
import { SYSTEM_LABELS } from '@/constants/labels';
import { useBrowsedSystem } from '@/hooks/use-preference';
import { factionsOf, subFactionsOf } from '@/lib/catalogue/factions';
import { optionalWholeNumberField } from '@/lib/forms/whole-number-field';

const USUAL_LIMIT = 2000;

const detailsSchema = armySchema.pick({ system: true, factionId: true, freeAuxiliaries: true }).extend({
  name: armySchema.shape.name.trim(),
  pointsLimit: optionalWholeNumberField(1, MOST_POINTS),
  extraPoints: optionalWholeNumberField(0, MOST_POINTS).transform((points) => points ?? 0),
});

function allegianceOptions(system: GameSystem): Option<string>[] {
  return factionsOf(system).flatMap(({ id, name }) => [
    { value: id, label: name },
    ...subFactionsOf(id).map((sub) => ({ value: sub.id, label: sub.name, facts: name })),
  ]);
}

/** Makes an army or, given one, edits its details. */
export default function ArmyDialog({
  army,
  ...dialog
}: {
  army?: Saved<'army'>;
  onCreated?: (id: string) => void;
  onClose: () => void;
}): ReactNode {
  const [browsed] = useBrowsedSystem();
  const form = useZodForm(detailsSchema, {
    name: army?.name ?? '',
    system: army?.system ?? browsed,
    factionId: army?.factionId ?? null,
    pointsLimit: String((army ? army.pointsLimit : USUAL_LIMIT) ?? ''),
    extraPoints: String(army?.extraPoints || ''),
    freeAuxiliaries: army?.freeAuxiliaries ?? false,
  });
  const [system, freeAuxiliaries] = useWatch({ control: form.control, name: ['system', 'freeAuxiliaries'] });

  function changeSystem(chosen: GameSystem): void {
    form.setValue('system', chosen);
    if (chosen !== system) form.setValue('factionId', null);
  }

  return (
    <RecordDialog
      type="army"
      id={army?.id}
      noun="army"
      createLabel="Create"
      form={form}
      deletable={false}
      {...dialog}
    >
      {!army?.lines.length && (
        <SegmentedSwitch
          label="Game system"
          options={optionsOf(SYSTEMS, SYSTEM_LABELS)}
          value={system}
          onChange={changeSystem}
        />
      )}
      <FormText control={form.control} name="name" label="Name" autoFocus testID="field-army-name" />
      <FormChoice
        control={form.control}
        name="factionId"
        label="Faction"
        options={allegianceOptions(system)}
        optional
        placeholder="Any faction"
        testID="select-army-faction"
      />
      <FormWholeNumber
        control={form.control}
        name="pointsLimit"
        label="Points limit"
        hint="Leave blank for no limit."
        testID="field-points-limit"
      />
      {army && (
        <FormWholeNumber
          control={form.control}
          name="extraPoints"
          label="Other points"
          hint="Paid lores and anything else that no unit carries."
          testID="field-extra-points"
        />
      )}
      {army && system === 'secondary' && (
        <RowGroup bleed>
          <SwitchRow
            title="Auxiliaries cost extra"
            facts="20 for the second, 40 for the third, and so on"
            value={!freeAuxiliaries}
            onChange={(charged) => form.setValue('freeAuxiliaries', !charged, { shouldDirty: true })}
          />
        </RowGroup>
      )}
    </RecordDialog>
  );
}
