import { router } from 'expo-router';
import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';
import Screen from '@/components/ui/screen';
import { useDeletedRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { unitName } from '@/lib/collection/shown-unit';
import { restoreRecords } from '@/repositories/records';

export default function MissingUnit({ id }: { id: string }): ReactNode {
  const save = useSave();
  const deleted = useDeletedRecords('ownedUnit').find((unit) => unit.id === id);
  return (
    <Screen title="Unit" back="/" testID="screen-unit-missing">
      {deleted ? (
        <EmptyPanel
          icon="delete-outline"
          title="This unit was deleted"
          message={`${unitName(deleted)} can still come back, with its photos, recipe and repairs.`}
        >
          <Button
            label="Bring it back"
            icon="restore"
            onPress={() => save((workspace) => restoreRecords(workspace, 'ownedUnit', [id]))}
          />
        </EmptyPanel>
      ) : (
        <EmptyPanel
          icon="magnify"
          title="This unit is not here"
          message="It may belong to another account, or not have synced to this device yet."
        >
          <Button label="Open Collection" onPress={() => router.dismissTo('/')} />
        </EmptyPanel>
      )}
    </Screen>
  );
}
