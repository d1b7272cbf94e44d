import type { ReactNode } from 'react';
import { z } from 'zod';

import type { Saved } from '@contract/records/table';
import { repairItemSchema } from '@contract/records/workbench.schema';

import FormUnit from '@/components/collection/form-unit';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import RecordDialog from '@/components/ui/records/record-dialog';

const formSchema = repairItemSchema
  .pick({ note: true })
  .extend({ unitId: z.string().min(1, 'Choose a unit') });

export default function RepairDialog({
  repair,
  unitId,
  onClose,
}: {
  repair?: Saved<'repairItem'>;
  /** Leaves no unit to choose. */
  unitId?: string;
  onClose: () => void;
}): ReactNode {
  const form = useZodForm(formSchema, { unitId: repair?.unitId ?? unitId ?? '', note: repair?.note ?? '' });
  return (
    <RecordDialog
      type="repairItem"
      id={repair?.id}
      noun="repair"
      title={repair ? undefined : 'Flag a repair'}
      form={form}
      onClose={onClose}
    >
      {!unitId && <FormUnit control={form.control} name="unitId" />}
      <FormText
        control={form.control}
        name="note"
        label="What is broken or missing?"
        multiline
        autoFocus={Boolean(unitId)}
        testID="input-repair-note"
      />
    </RecordDialog>
  );
}
