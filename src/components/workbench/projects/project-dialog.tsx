import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { Saved } from '@contract/records/table';
import { projectSchema } from '@contract/records/workbench.schema';

import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import PickerField from '@/components/ui/picker-field';
import RecordDialog from '@/components/ui/records/record-dialog';
import { useEditor } from '@/hooks/use-editor';
import { useUnits } from '@/hooks/use-units';
import { tallyFacts, tallyOf } from '@/lib/collection/tally';
import { tidy } from '@/lib/text/tidy';

import BenchUnitPicker from '../bench-unit-picker';

const formSchema = projectSchema
  .pick({ unitIds: true })
  .extend({ name: projectSchema.shape.name.overwrite(tidy) });

export default function ProjectDialog({
  project,
  ...dialog
}: {
  project?: Saved<'project'>;
  onCreated?: (id: string) => void;
  onClose: () => void;
}): ReactNode {
  const form = useZodForm(formSchema, { name: project?.name ?? '', unitIds: project?.unitIds ?? [] });
  const { field } = useController({ control: form.control, name: 'unitIds' });
  const units = useUnits(field.value);
  const picker = useEditor();
  return (
    <RecordDialog type="project" id={project?.id} noun="project" form={form} deletable={false} {...dialog}>
      <FormText control={form.control} name="name" label="Name" autoFocus={!project} />
      <PickerField
        label="Units"
        shown={units.length > 0 ? tallyFacts(tallyOf(units)) : undefined}
        onPress={() => picker.open()}
        testID="picker-units"
      />
      {picker.isOpen && (
        <BenchUnitPicker
          multiple
          title="Units in the batch"
          chosenIds={field.value}
          onChoose={field.onChange}
          onClose={picker.close}
        />
      )}
    </RecordDialog>
  );
}
