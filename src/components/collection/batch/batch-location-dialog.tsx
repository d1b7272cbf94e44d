import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import Button from '@/components/ui/button';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { optionalTextField } from '@/lib/forms/optional-text-field';

import LocationSuggestions from '../location-suggestions';

const schema = z.object({ location: optionalTextField.refine(Boolean, 'Enter or choose a location') });

export default function BatchLocationDialog({
  title,
  units,
  onSave,
  onClose,
}: {
  title: string;
  units: readonly OwnedUnit[];
  onSave: (location: string | null) => Promise<boolean>;
  onClose: () => void;
}): ReactNode {
  const places = [...new Set(units.map(({ location }) => location ?? ''))];
  const form = useZodForm(schema, { location: places.length === 1 ? places[0] : '' });
  const typed = useWatch({ control: form.control, name: 'location' });
  return (
    <FormDialog
      title={title}
      form={form}
      secondary={
        places.some(Boolean) && (
          <Button
            kind="outlined"
            label="Clear"
            accessibleName="Clear location"
            onPress={() => onSave(null)}
          />
        )
      }
      onSubmit={({ location }) => onSave(location)}
      onClose={onClose}
      testID="dialog-batch-location"
    >
      <FormText control={form.control} name="location" label="Location" testID="field-batch-location" />
      <LocationSuggestions typed={typed} onChoose={(place) => form.setValue('location', place)} />
    </FormDialog>
  );
}
