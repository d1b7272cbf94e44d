import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { z } from 'zod';

import Button from '@/components/ui/button';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { useLayout } from '@/hooks/use-layout';
import { UNREADABLE } from '@/lib/files/unreadable';
import { readPasted } from '@/lib/imports/read-import';

import { showPreview } from './pending-import';
import { reasonOf } from './use-file-import';

const pasteSchema = z.object({ text: z.string().regex(/\S/, 'Paste a list or some cells first') });

export default function PasteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useZodForm(pasteSchema, { text: '' });
  // On a phone, the keyboard would cover the clipboard button.
  const { wide } = useLayout();

  function preview({ text }: { text: string }): Promise<boolean> {
    return readPasted(text)
      .then(showPreview)
      .then(
        () => true,
        (error: unknown) => {
          form.setError('text', { message: `${UNREADABLE}. ${reasonOf(error)}` });
          return false;
        },
      );
  }

  async function fillFromClipboard(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text) form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
    else
      form.setError('text', {
        message: 'The clipboard is empty or not allowed. Paste into the box instead.',
      });
  }

  return (
    <FormDialog
      title="Paste"
      form={form}
      submitLabel="Preview"
      onSubmit={preview}
      onClose={onClose}
      testID="dialog-paste"
    >
      <FormText
        control={form.control}
        name="text"
        label="Army list or spreadsheet cells"
        hint="Copy the whole list from the official app or New Recruit, or cells with their header row."
        multiline
        autoFocus={wide}
        autoCapitalize="none"
        autoCorrect={false}
        testID="field-paste"
      />
      <Button
        kind="outlined"
        icon="content-copy"
        label="Paste from clipboard"
        onPress={fillFromClipboard}
        testID="button-clipboard"
      />
    </FormDialog>
  );
}
