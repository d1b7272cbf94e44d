import { type ComponentProps, type ReactNode, useState } from 'react';

import type { Option } from './option';
import OptionDialog from './option-dialog';
import PickerField from './picker-field';

/** Chooses one of many options, in a dialog. */
export default function Select<V extends string | number>({
  options,
  value,
  onChange,
  onClear,
  ...field
}: Omit<ComponentProps<typeof PickerField>, 'shown' | 'onPress' | 'icon'> & {
  options: readonly Option<V>[];
  value: V | null | undefined;
  onChange: (value: NoInfer<V>) => void;
  /** Lets the choice be taken back. */
  onClear?: () => void;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField shown={chosen?.label} onPress={() => setOpen(true)} {...field} />
      {open && (
        <OptionDialog
          title={field.label}
          options={options}
          value={value}
          onChoose={onChange}
          onClear={chosen && onClear}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
