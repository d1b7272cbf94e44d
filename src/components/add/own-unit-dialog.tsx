import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { GameSystem, Status } from '@contract/vocabulary';

import { factionOptions, roleOptions } from '@/components/collection/unit-options';
import FieldRow from '@/components/ui/field-row';
import FormChoice from '@/components/ui/form/form-choice';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import FormWholeNumber from '@/components/ui/form/form-whole-number';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import Text from '@/components/ui/text';
import { useSettings } from '@/hooks/use-records';
import { blankArrival, ownUnitFormSchema } from '@/lib/catalogue/add-forms';
import { factionById } from '@/lib/catalogue/factions';

import ArrivalFields from './arrival-fields';
import { useAdding } from './use-adding';

/** Adds a unit that the catalogue lacks. The props are what the form starts with. */
export default function OwnUnitDialog({
  name,
  system,
  factionId,
  status,
  onClose,
}: {
  name: string;
  system: GameSystem;
  factionId: string | null;
  status: Status;
  onClose: () => void;
}): ReactNode {
  const add = useAdding();
  const { currency } = useSettings();
  const form = useZodForm(ownUnitFormSchema, {
    name,
    factionId: factionId ?? '',
    role: 'infantry',
    models: '1',
    arrival: blankArrival(status, currency),
  });
  const { control } = form;
  const chosenFaction = factionById(useWatch({ control, name: 'factionId' }));

  return (
    <FormDialog
      title="A unit of your own"
      form={form}
      submitLabel="Add unit"
      onSubmit={({ arrival: { purchase, ...arrival }, ...unit }) =>
        add.unit({ ...unit, ...arrival }, purchase)
      }
      onClose={onClose}
      testID="dialog-own-unit"
    >
      <Text tone="muted">You can link it to the catalogue later.</Text>
      <FormText
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        testID="field-name"
      />
      <FormChoice
        control={control}
        name="factionId"
        label="Faction"
        options={factionOptions(system)}
        testID="select-faction"
      />
      <FieldRow>
        <FormChoice
          control={control}
          name="role"
          label="Role"
          options={roleOptions(chosenFaction?.system ?? system)}
          testID="select-role"
        />
        <FormWholeNumber control={control} name="models" label="Models" testID="field-models" />
      </FieldRow>
      <ArrivalFields control={control} name="arrival" />
    </FormDialog>
  );
}
