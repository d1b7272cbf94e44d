import type { ComponentProps, ReactNode } from 'react';

import Row from './row';

export default function CheckRow({
  value,
  onChange,
  ...row
}: Omit<ComponentProps<typeof Row>, 'checked' | 'onPress' | 'role'> & {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  return <Row checked={value} onPress={() => onChange(!value)} {...row} />;
}
