import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';
import { MOST_OF_A_STASH_ITEM } from '@contract/records/workbench';
import { stashItemSchema } from '@contract/records/workbench.schema';
import { STASH_KINDS } from '@contract/vocabulary';

import FormChoice from '@/components/ui/form/form-choice';
import FormText from '@/components/ui/form/form-text';
import FormWholeNumber from '@/components/ui/form/form-whole-number';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { optionsOf } from '@/components/ui/option';
import RecordDialog from '@/components/ui/records/record-dialog';
import { wholeNumberField } from '@/lib/forms/whole-number-field';
import { tidy } from '@/lib/text/tidy';

const KINDS = optionsOf(STASH_KINDS, { sprue: 'Sprue', bit: 'Bit' });
const formSchema = stashItemSchema.extend({
  name: stashItemSchema.shape.name.overwrite(tidy),
  qty: wholeNumberField(0, MOST_OF_A_STASH_ITEM),
});

export default function StashDialog({
  item,
  onClose,
}: {
  item?: Saved<'stashItem'>;
  onClose: () => void;
}): ReactNode {
  const form = useZodForm(formSchema, {
    name: item?.name ?? '',
    kind: item?.kind ?? 'sprue',
    qty: String(item?.qty ?? 1),
  });
  return (
    <RecordDialog type="stashItem" id={item?.id} noun="stash item" form={form} onClose={onClose}>
      <FormText control={form.control} name="name" label="Name" autoFocus={!item} />
      <FormChoice control={form.control} name="kind" label="Kind" options={KINDS} chips />
      <FormWholeNumber control={form.control} name="qty" label="Quantity" selectTextOnFocus />
    </RecordDialog>
  );
}
