import type { ReactNode } from 'react';

import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { useSave } from '@/hooks/use-save';
import { checklistFormSchema } from '@/lib/notes/note-form';
import { addChecklistItems } from '@/repositories/notes';

export default function AddItemsDialog({
  noteId,
  onClose,
}: {
  noteId: string;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const form = useZodForm(checklistFormSchema, { items: '' });
  return (
    <FormDialog
      title="Add items"
      submitLabel="Add"
      form={form}
      onClose={onClose}
      onSubmit={({ items }) => save((workspace) => addChecklistItems(workspace, noteId, items))}
    >
      <FormText
        control={form.control}
        name="items"
        label="Items"
        hint="One on each line."
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
