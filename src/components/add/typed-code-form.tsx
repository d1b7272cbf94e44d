import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import Section from '@/components/ui/section';
import { typedCodeSchema } from '@/lib/catalogue/add-forms';

/** For a torn barcode, or a device whose camera will not focus. */
export default function TypedCodeForm({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const form = useZodForm(typedCodeSchema, { code: '' });

  function submit(): void {
    void form.handleSubmit(({ code }) => {
      onCode(code);
      form.reset();
    })();
  }

  return (
    <Section title="Or type the code" icon="pencil-outline" foldable={false}>
      <FormText
        control={form.control}
        name="code"
        label="Number under the bars"
        inputMode="numeric"
        onSubmitEditing={submit}
        testID="field-barcode"
      />
      <Button kind="outlined" label="Find box" onPress={submit} testID="button-find-box" />
    </Section>
  );
}
