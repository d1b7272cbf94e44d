import type { ReactNode } from 'react';

import Pill from '@/components/ui/pill';
import { formatCount } from '@/lib/text/counted';

import { useWaiting } from './use-waiting';

export default function WaitingCount(): ReactNode {
  const { friends = 0, loans = 0 } = useWaiting();
  return (
    friends + loans > 0 && (
      <Pill label={`${formatCount(friends + loans)} new`} tone="danger" testID="pill-social-waiting" />
    )
  );
}
