import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PAINT_FINISHES } from '@contract/records/paints';
import type { Saved } from '@contract/records/table';

import ColourField from '@/components/ui/colour-field';
import FieldRow from '@/components/ui/field-row';
import FormChoice from '@/components/ui/form/form-choice';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { optionsOf } from '@/components/ui/option';
import RecordDialog from '@/components/ui/records/record-dialog';
import { FINISH_LABELS, finishOf } from '@/lib/paints/finish';
import { colourField, paintFormSchema } from '@/lib/paints/forms';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

import Swatch from './swatch';
import { STANDING_OPTIONS } from './use-standing';

const FINISHES = optionsOf(PAINT_FINISHES, FINISH_LABELS);

/** Edits a `paint`, or makes one that starts with this `name`. */
export default function PaintDialog({
  paint,
  name,
  onClose,
}: {
  paint?: Saved<'paint'>;
  name?: string;
  onClose: () => void;
}): ReactNode {
  const form = useZodForm(paintFormSchema, {
    name: paint?.name ?? name ?? '',
    brand: paint?.brand ?? '',
    range: paint?.range ?? '',
    colourHex: paint?.colourHex ?? '',
    finish: paint?.finish ?? null,
    standing: paint?.owned === false ? 'wanted' : 'owned',
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'colourHex' });
  const [typedName, range, finish] = useWatch({ control, name: ['name', 'range', 'finish'] });
  const typed = {
    name: typedName,
    range,
    finish,
    colourHex: colourField.safeParse(field.value).data ?? null,
  };

  return (
    <RecordDialog type="paint" id={paint?.id} noun="paint" form={form} deletable={false} onClose={onClose}>
      <Box style={styles.head}>
        <Box style={styles.name}>
          <FormText control={control} name="name" label="Name" autoFocus={!paint && !name} />
        </Box>
        <Swatch paint={typed} size="large" />
      </Box>
      <ColourField
        label="Colour"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FieldRow>
        <FormText control={control} name="brand" label="Brand" />
        <FormText control={control} name="range" label="Range" />
      </FieldRow>
      <FormChoice
        control={control}
        name="finish"
        label="Finish"
        options={FINISHES}
        optional
        placeholder={FINISH_LABELS[finishOf(typed)]}
        hint="Guessed from its name until you choose. Only paints of one finish are matched."
      />
      <FormChoice control={control} name="standing" label="Status" options={STANDING_OPTIONS} chips />
    </RecordDialog>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  name: { flex: 1 },
});
