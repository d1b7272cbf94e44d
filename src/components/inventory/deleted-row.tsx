import type { ReactNode } from 'react';

import type { CardPosition } from '@/components/ui/card-styles';
import IconButton from '@/components/ui/icon-button';
import Row from '@/components/ui/row';
import Text from '@/components/ui/text';
import type { RecordIndex } from '@/db/record-index';
import { useSettings, useStoreQuery } from '@/hooks/use-records';
import type { Selection } from '@/hooks/use-selection';
import { DELETABLE_TYPES, type DeletedRecord, describeRecord } from '@/lib/collection/deleted';
import { counted, joinFacts } from '@/lib/text/counted';

const LAST_DAYS = 3;

function describeParent(
  records: RecordIndex,
  { parent }: DeletedRecord,
  timeZone: string | null,
): string | null {
  const type = DELETABLE_TYPES.find((known) => known === parent?.type);
  if (!parent || !type) return null;
  const live = records.get(type, parent.id);
  if (live) return describeRecord(type, live, timeZone).title;
  return records.stored(type, parent.id)?.view
    ? 'Also brings back what it belongs to'
    : 'What it belonged to is gone';
}

export default function DeletedRow({
  deleted,
  position,
  selection,
  onRestore,
}: {
  deleted: DeletedRecord;
  position: CardPosition | undefined;
  selection: Selection;
  onRestore: (title: string) => void;
}): ReactNode {
  const { timeZone } = useSettings();
  const { key, type, record, daysLeft } = deleted;
  const { title, facts } = describeRecord(type, record, timeZone);
  const parent = useStoreQuery(({ records }) => describeParent(records, deleted, timeZone));
  return (
    <Row
      title={title}
      facts={joinFacts(parent, facts)}
      footer={
        <Text variant="label" tone={daysLeft <= LAST_DAYS ? 'danger' : 'muted'}>
          {counted(daysLeft, 'day')} left
        </Text>
      }
      position={position}
      checked={selection.active ? selection.ids.has(key) : undefined}
      onPress={() => selection.toggle(key)}
      trailing={
        !selection.active && (
          <IconButton
            outlined
            icon="restore"
            label={`Bring back ${title}`}
            onPress={() => onRestore(title)}
            testID={`button-restore-${record.id}`}
          />
        )
      }
      testID={`row-deleted-${record.id}`}
    />
  );
}
