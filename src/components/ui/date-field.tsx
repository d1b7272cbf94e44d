import { type ComponentProps, type ReactNode, useState } from 'react';

import { dayLabel } from '@/lib/dates/labels';

import DateDialog from './date-dialog';
import PickerField from './picker-field';

/** A calendar day, as YYYY-MM-DD. */
export default function DateField({
  value,
  onChange,
  onClear,
  clearLabel,
  earliest,
  latest,
  ...field
}: Omit<ComponentProps<typeof PickerField>, 'shown' | 'onPress' | 'icon'> &
  Omit<ComponentProps<typeof DateDialog>, 'title' | 'onClose'>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="calendar"
        shown={value ? dayLabel(value) : undefined}
        onPress={() => setOpen(true)}
        {...field}
      />
      {open && (
        <DateDialog
          title={field.label}
          onClose={() => setOpen(false)}
          {...{ value, onChange, onClear, clearLabel, earliest, latest }}
        />
      )}
    </>
  );
}
