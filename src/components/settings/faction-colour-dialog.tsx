import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import Button from '@/components/ui/button';
import ChoiceChips from '@/components/ui/choice-chips';
import Cluster from '@/components/ui/cluster';
import ColourField from '@/components/ui/colour-field';
import FormDialog from '@/components/ui/form/form-dialog';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import Monogram from '@/components/ui/monogram';
import { useSave } from '@/hooks/use-save';
import { factionName } from '@/lib/catalogue/factions';
import { colourField } from '@/lib/paints/forms';
import { Box } from '@/platform/elements/box';
import { setFactionColour } from '@/repositories/settings';
import { LIVERIES } from '@/theme/liveries';
import { ICON, RADIUS } from '@/theme/tokens';

const formSchema = z.object({ hex: colourField });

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
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'hex' });
  const typed = colourField.safeParse(value).data ?? undefined;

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
          leading: <Box style={[styles.swatch, { backgroundColor: livery.colour }]} />,
        }))}
        value={typed}
        onChange={onChange}
      />
      <ColourField label="Or mix your own" value={value} onChange={onChange} error={error?.message} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({ swatch: { width: ICON.sm, height: ICON.sm, borderRadius: RADIUS.round } });
