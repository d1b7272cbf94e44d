import type { ReactNode } from 'react';

import DateField from '@/components/ui/date-field';
import { useToday } from '@/hooks/use-today';

/** Null is "long ago". */
export default function AcquiredField({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (day: string | null) => void;
}): ReactNode {
  const today = useToday();
  return (
    <DateField
      label="Acquired"
      placeholder="Long ago"
      clearLabel="Long ago"
      value={value}
      latest={today}
      onChange={onChange}
      onClear={() => onChange(null)}
      testID="field-acquired"
    />
  );
}
