import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { Status } from '@contract/vocabulary';

import { subFactionOptions } from '@/components/collection/unit-options';
import ChoiceChips from '@/components/ui/choice-chips';
import FormChoice from '@/components/ui/form/form-choice';
import FormDialog from '@/components/ui/form/form-dialog';
import FormWholeNumber from '@/components/ui/form/form-whole-number';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import type { CatalogUnit } from '@/data/types';
import { useSettings } from '@/hooks/use-records';
import { addUnitFormSchema, blankArrival } from '@/lib/catalogue/add-forms';
import type { Catalogue } from '@/lib/catalogue/catalogue';
import { datasheetFacts } from '@/lib/catalogue/entry-facts';
import { cataloguePriceOf } from '@/lib/catalogue/list-price';
import { ownedUnitFields } from '@/lib/catalogue/unit-fields';
import { counted, joinFacts } from '@/lib/text/counted';

import ArrivalFields from './arrival-fields';
import EntrySummary from './entry-summary';
import { useAdding } from './use-adding';

export default function AddUnitDialog({
  unit,
  catalogue,
  status,
  onClose,
}: {
  unit: CatalogUnit;
  catalogue: Catalogue;
  status: Status;
  onClose: () => void;
}): ReactNode {
  const add = useAdding();
  const { currency } = useSettings();
  const form = useZodForm(addUnitFormSchema, {
    models: String(unit.minModels),
    subFactionId: unit.subFactionId,
    arrival: blankArrival(status, currency),
  });
  const { control } = form;
  const typedModels = useWatch({ control, name: 'models' });
  const sized = ownedUnitFields(unit, addUnitFormSchema.shape.models.safeParse(typedModels).data);
  const subFactions = subFactionOptions(unit.factionId);
  const sizes = unit.sizes.map(({ models, points }) => ({
    value: String(models),
    label: joinFacts(counted(models, 'model'), points > 0 && `${points} pts`),
  }));

  return (
    <FormDialog
      title={unit.name}
      form={form}
      submitLabel="Add unit"
      onSubmit={({ models, subFactionId, arrival: { purchase, ...arrival } }) =>
        add.unit({ ...ownedUnitFields(unit, models), subFactionId, ...arrival }, purchase)
      }
      onClose={onClose}
      testID="dialog-add-unit"
    >
      <EntrySummary
        entry={unit}
        facts={joinFacts(datasheetFacts(unit), sizes.length === 1 && unit.points > 0 && `${unit.points} pts`)}
      />
      <FormWholeNumber control={control} name="models" label="Models" testID="field-models" />
      {sizes.length > 1 && (
        <ChoiceChips
          label="Unit sizes"
          hideLabel
          options={sizes}
          value={typedModels}
          onChange={(models) => form.setValue('models', models, { shouldValidate: true })}
          testID="chips-size"
        />
      )}
      {subFactions.length > 0 && (
        <FormChoice
          control={control}
          name="subFactionId"
          label="Sub-faction"
          options={subFactions}
          optional
          placeholder="None"
          testID="select-sub-faction"
        />
      )}
      <ArrivalFields
        control={control}
        name="arrival"
        listPriceIn={(chosen) => cataloguePriceOf({ ...sized, quantity: 1, boxId: null }, catalogue, chosen)}
      />
    </FormDialog>
  );
}
