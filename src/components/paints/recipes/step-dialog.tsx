import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { RecipeStep } from '@contract/records/paints.schema';

import Chip from '@/components/ui/chip';
import Cluster from '@/components/ui/cluster';
import Field from '@/components/ui/field';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import IconButton from '@/components/ui/icon-button';
import Row from '@/components/ui/row';
import { useEditor } from '@/hooks/use-editor';
import { useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { stepFormSchema } from '@/lib/paints/forms';
import { readStep } from '@/lib/paints/recipes';
import { type RecipeTarget, removeStep, saveStep } from '@/repositories/recipes';

import PaintRow from '../paint-row';
import PaintPicker from './paint-picker';

const TECHNIQUES = ['Prime', 'Base coat', 'Wash', 'Layer', 'Drybrush', 'Edge highlight'];

/** Edits a `step`, or adds one to the end of the target's recipe. */
export default function StepDialog({
  target,
  step,
  onClose,
}: {
  target: RecipeTarget;
  step?: RecipeStep;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const picker = useEditor();
  const held = useRecord('paint', step?.paintId);
  const form = useZodForm(stepFormSchema, {
    paint: step ? readStep(step, held).paint : null,
    note: step?.note ?? '',
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'paint' });
  const note = useWatch({ control, name: 'note' });
  const choice = { position: 'only', chevron: true, onPress: picker.open, testID: 'picker-paint' } as const;

  async function remove(id: string): Promise<void> {
    if (await save((workspace) => removeStep(workspace, target, id), { done: 'Step deleted', undo: true }))
      onClose();
  }

  return (
    <FormDialog
      title={step ? 'Edit step' : 'New step'}
      form={form}
      onSubmit={(fields) =>
        save((workspace) => saveStep(workspace, target, { id: step?.id, ...fields }, step))
      }
      onClose={onClose}
      submitLabel={step ? 'Save' : 'Add'}
      secondary={
        step && (
          <IconButton
            icon="delete-outline"
            label="Delete step"
            tone="danger"
            onPress={() => remove(step.id)}
          />
        )
      }
      testID="dialog-step"
    >
      <Field label="Paint" error={note ? undefined : fieldState.error?.message}>
        {field.value ? (
          <PaintRow paint={field.value} {...choice} />
        ) : (
          <Row icon="water-outline" title="Choose a paint" facts="Yours, or any in the library" {...choice} />
        )}
      </Field>
      <FormText control={control} name="note" label="Note" placeholder="Where it goes, and how" multiline />
      {!note && (
        <Cluster>
          {TECHNIQUES.map((technique) => (
            <Chip
              key={technique}
              label={technique}
              onPress={() => form.setValue('note', technique, { shouldDirty: true })}
            />
          ))}
        </Cluster>
      )}
      {picker.isOpen && (
        <PaintPicker clearable={field.value !== null} onChoose={field.onChange} onClose={picker.close} />
      )}
    </FormDialog>
  );
}
