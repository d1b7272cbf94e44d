import type { ReactNode } from 'react';

import EmptyPanel from '@/components/ui/empty-panel';

export default function BrokenLink(): ReactNode {
  return (
    <EmptyPanel
      icon="alert-circle-outline"
      title="A broken link"
      message="This link is cut short or mistyped. Ask for it again."
      testID="panel-broken-link"
    />
  );
}
