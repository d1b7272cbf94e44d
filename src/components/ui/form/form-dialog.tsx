import { createContext, type ReactNode, useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { guardPageClose } from '@/platform/page';
import { confirm, type Question, reportFailure } from '@/services/feedback';

import Dialog from '../dialog';

/** Lets Enter in a one-line field submit the dialog around it. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

const DISCARD: Question = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** A form in a dialog, which asks before it drops what was typed. */
export default function FormDialog<Values extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  onClose,
  submitLabel = 'Save',
  secondary,
  children,
  testID,
}: {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The dialog closes if this resolves to anything truthy, as `save` does when it succeeds. */
  onSubmit: (values: Output) => Promise<object | boolean | undefined>;
  onClose: () => void;
  submitLabel?: string;
  secondary?: ReactNode;
  children: ReactNode;
  testID?: string;
}): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useEffect(() => guardPageClose(() => isDirty), [isDirty]);

  async function saveAndClose(values: Output): Promise<void> {
    if (await onSubmit(values)) onClose();
  }

  function submit(): void {
    if (!isSubmitting) form.handleSubmit(saveAndClose)().catch(reportFailure);
  }

  async function dismiss(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD))) onClose();
  }

  return (
    <Dialog
      title={title}
      onClose={dismiss}
      secondary={secondary}
      action={{ label: submitLabel, busy: isSubmitting, onPress: submit, testID: 'button-save' }}
      testID={testID}
    >
      <SubmitContext value={submit}>{children}</SubmitContext>
    </Dialog>
  );
}
