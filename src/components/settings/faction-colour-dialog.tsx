import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { colourSchema } from '@contract/records/field-schemas';

import Button from '@/components/ui/button';
import ChoiceChips from '@/components/ui/choice-chips';
import Cluster from '@/components/ui/cluster';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import Monogram from '@/components/ui/monogram';
import { useSave } from '@/hooks/use-save';
import { factionName } from '@/lib/catalogue/factions';
import { setFactionColour } from '@/repositories/settings';
import { LIVERIES } from '@/theme/liveries';
import { ICON, RADIUS } from '@/theme/tokens';

const hexField = z
  .string()
  .trim()
  .toUpperCase()
  .transform((text) => text.replace(/^#?/, '#'))
  .pipe(colourSchema);
const formSchema = z.object({ hex: hexField });

export default function FactionColourDialog({
  id,
  colour,
  onClose,
}: {
  id: string;
  colour?: string;
  onClose: () => void;
}): ReactNode {
  const save = useSave();
  const form = useZodForm(formSchema, { hex: colour ?? '' });
  const typed = hexField.safeParse(useWatch({ control: form.control, name: 'hex' })).data;

  async function reset(): Promise<void> {
    if (
      await save((workspace) => setFactionColour(workspace, id, null), { done: 'Colour reset', undo: true })
    )
      onClose();
  }

  return (
    <FormDialog
      title={factionName(id)}
      form={form}
      onSubmit={({ hex }) => save((workspace) => setFactionColour(workspace, id, hex))}
      onClose={onClose}
      secondary={colour ? <Button kind="outlined" label="Reset" onPress={reset} /> : null}
    >
      <Cluster justify="centre">
        <Monogram large name={factionName(id)} colour={typed} />
      </Cluster>
      <ChoiceChips<string>
        hideLabel
        label="Colour"
        options={LIVERIES.map((livery) => ({
          value: livery.colour,
          label: livery.name,
          leading: <View style={[styles.swatch, { backgroundColor: livery.colour }]} />,
        }))}
        value={typed}
        onChange={(hex) => form.setValue('hex', hex, { shouldDirty: true, shouldValidate: true })}
      />
      <FormText
        control={form.control}
        name="hex"
        label="Hex code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ swatch: { width: ICON.sm, height: ICON.sm, borderRadius: RADIUS.round } });
