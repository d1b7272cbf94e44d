import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DELETED_DAYS_KEPT } from '@contract/envelope';

import Button from '../button';
import EmptyPanel from '../empty-panel';

/** Stands in for a record that a link names and the store does not hold. */
export default function MissingRecord({ noun }: { noun: string }): ReactNode {
  return (
    <EmptyPanel
      icon="delete-outline"
      title={`This ${noun} is not here`}
      message={`It may not have synced to this device yet. If it was deleted, it can come back for ${DELETED_DAYS_KEPT} days.`}
    >
      <Button
        kind="outlined"
        label="Recently deleted"
        icon="restore"
        onPress={() => router.push('/deleted')}
      />
    </EmptyPanel>
  );
}
