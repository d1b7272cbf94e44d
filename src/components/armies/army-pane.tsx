import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import Button from '@/components/ui/button';
import EmptyPanel from '@/components/ui/empty-panel';
import Screen from '@/components/ui/screen';
import { useRecord } from '@/hooks/use-records';

import ArmyEditor from './army-editor';

/** One army's editor, on its own route or beside the list. */
export default function ArmyPane({
  id,
  ...editor
}: { id: string } & Omit<ComponentProps<typeof ArmyEditor>, 'army'>): ReactNode {
  const army = useRecord('army', id);
  if (army) return <ArmyEditor army={army} {...editor} />;
  return (
    <Screen title="Army" back="/armies">
      <EmptyPanel
        icon="armies"
        title="This army is not here"
        message="It may have been deleted. A deleted army can be brought back for 30 days."
      >
        <Button
          kind="outlined"
          label="Recently deleted"
          icon="restore"
          onPress={() => router.push('/deleted')}
        />
      </EmptyPanel>
    </Screen>
  );
}
