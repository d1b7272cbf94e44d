import type { ComponentProps, ReactNode } from 'react';

import MissingRecord from '@/components/ui/records/missing-record';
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
      <MissingRecord noun="army" />
    </Screen>
  );
}
