import type { Href } from 'expo-router';
import { type ReactNode, use } from 'react';

import type { RecordType } from '@contract/records/table';

import { goBack } from '@/components/ui/go-back';
import IconButton from '@/components/ui/icon-button';
import { DetailPaneContext } from '@/components/ui/split-view';

import DeleteButton from './delete-button';

/** The edit and delete buttons of a record's screen. Deleting goes `back`, unless the screen is beside its list. */
export default function RecordActions({
  back,
  onEdit,
  ...record
}: {
  type: RecordType;
  id: string;
  noun: string;
  back: Href;
  onEdit: () => void;
}): ReactNode {
  const isPane = use(DetailPaneContext);
  return (
    <>
      <IconButton icon="pencil-outline" label={`Edit ${record.noun}`} onPress={onEdit} testID="button-edit" />
      <DeleteButton {...record} onDeleted={isPane ? undefined : () => goBack(back)} />
    </>
  );
}
