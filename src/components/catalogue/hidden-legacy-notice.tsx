import type { ReactNode } from 'react';

import Notice from '@/components/ui/notice';
import { useLegacyToggle } from '@/hooks/use-legacy-toggle';
import { counted } from '@/lib/text/counted';

/** Keeps the legacy toggle from making a model look unknown. */
export default function HiddenLegacyNotice({ count }: { count: number }): ReactNode {
  const [, setShown] = useLegacyToggle();
  if (count === 0) return null;
  return (
    <Notice
      message={`${counted(count, 'legacy unit is', 'legacy units are')} hidden.`}
      action={{ label: 'Show', onPress: () => setShown(true), testID: 'button-show-legacy' }}
    />
  );
}
