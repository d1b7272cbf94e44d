import type { ReactNode } from 'react';

import Text from '@/components/ui/text';

export default function TicksKey(): ReactNode {
  return (
    <Text variant="caption" tone="muted" centred>
      Tick what you own, and star what you want.
    </Text>
  );
}
