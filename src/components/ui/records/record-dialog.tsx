import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { Patch } from '@contract/records/codec';
import type { RecordType } from '@contract/records/table';

import FormDialog from '@/components/ui/form/form-dialog';
import { useMergedEdits } from '@/components/ui/form/use-merged-edits';
import { useSave } from '@/hooks/use-save';
import type { Committed, Workspace } from '@/repositories/commit';
import { createRecord, updateRecords } from '@/repositories/records';

import DeleteButton from './delete-button';

/** A form that makes a record or, given its `id`, edits or deletes it. The form's output is what is saved. */
export default function RecordDialog<
  T extends RecordType,
  Values extends FieldValues,
  Output extends Patch<T>,
>({
  type,
  id,
  noun,
  title,
  createLabel = 'Add',
  form,
  deletable = true,
  create,
  onCreated,
  onClose,
  children,
}: {
  type: T;
  id?: string;
  noun: string;
  title?: string;
  createLabel?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** False where the screen beneath has its own delete button. */
  deletable?: boolean;
  /** For a record that takes more than its fields to make. */
  create?: (workspace: Workspace, fields: Output) => Promise<Committed<string>>;
  /** Takes the place of the snackbar, as when the new record is opened. */
  onCreated?: (id: string) => void;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const save = useSave();
  const merged = useMergedEdits(type, id);

  async function submit(fields: Output): Promise<object | undefined> {
    if (id) return save((workspace) => updateRecords(workspace, type, [id], merged(fields)));
    const created = await save(
      (workspace) => create?.(workspace, fields) ?? createRecord(workspace, type, fields),
      onCreated ? {} : { done: `1 ${noun} added`, undo: true },
    );
    if (created) onCreated?.(created.result);
    return created;
  }

  return (
    <FormDialog
      title={title ?? `${id ? 'Edit' : 'New'} ${noun}`}
      form={form}
      onSubmit={submit}
      onClose={onClose}
      submitLabel={id ? 'Save' : createLabel}
      secondary={
        id && deletable ? <DeleteButton type={type} id={id} noun={noun} onDeleted={onClose} /> : null
      }
      testID="dialog-record"
    >
      {children}
    </FormDialog>
  );
}
