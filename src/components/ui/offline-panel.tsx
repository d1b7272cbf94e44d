import type { ReactNode } from 'react';

import EmptyPanel from './empty-panel';

export default function OfflinePanel({
  message = 'This needs a connection. Your collection still works, and this returns as soon as you are back online.',
}: {
  message?: string;
}): ReactNode {
  return (
    <EmptyPanel icon="cloud-off-outline" title="You're offline" message={message} testID="panel-offline" />
  );
}
