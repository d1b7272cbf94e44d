import type { ReactNode } from 'react';

import type { RecordType } from '@contract/records/table';

import IconButton from '@/components/ui/icon-button';
import { useDelete } from '@/hooks/use-delete';

export default function DeleteButton({
  type,
  id,
  noun,
  onDeleted,
}: {
  type: RecordType;
  id: string;
  noun: string;
  onDeleted?: () => void;
}): ReactNode {
  const remove = useDelete(type, noun);

  async function removeRecord(): Promise<void> {
    if (await remove([id])) onDeleted?.();
  }

  return (
    <IconButton
      icon="delete-outline"
      label={`Delete ${noun}`}
      tone="danger"
      onPress={removeRecord}
      testID="button-delete"
    />
  );
}
