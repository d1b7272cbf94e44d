import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Field from '@/components/ui/field';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import IconButton from '@/components/ui/icon-button';
import { useLargeText } from '@/hooks/use-layout';
import { typedCodeSchema } from '@/lib/catalogue/add-forms';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

const LABEL = 'Or type the code';

/** For a torn barcode, or a camera that will not focus. It is a footer, so no snackbar or keyboard covers it. */
export default function TypedCodeForm({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const form = useZodForm(typedCodeSchema, { code: '' });
  const isLarge = useLargeText();

  function submit(): void {
    void form.handleSubmit(({ code }) => {
      onCode(code);
      form.reset();
    })();
  }

  const find = { label: 'Find box', onPress: submit, testID: 'button-find-box' };
  return (
    <Field label={LABEL}>
      <Box style={styles.line}>
        <Box style={styles.field}>
          <FormText
            control={form.control}
            name="code"
            label={LABEL}
            hideLabel
            placeholder={isLarge ? 'Under the bars' : 'Number under the bars'}
            inputMode="numeric"
            onSubmitEditing={submit}
            testID="field-barcode"
          />
        </Box>
        {isLarge ? (
          <Box style={styles.icon}>
            <IconButton outlined icon="magnify" {...find} />
          </Box>
        ) : (
          <Button kind="outlined" {...find} />
        )}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  // From the top, so that an error under the field does not move the button.
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  field: { flex: 1 },
  icon: { paddingTop: SPACE.sm },
});
