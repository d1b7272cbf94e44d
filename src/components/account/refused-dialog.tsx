import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { recordKey } from '@contract/envelope';

import { unitLink } from '@/components/collection/links';
import CardList from '@/components/ui/card-list';
import Dialog from '@/components/ui/dialog';
import Row from '@/components/ui/row';
import Text from '@/components/ui/text';
import type { IndexedRecord } from '@/db/record-index';
import { recordTitle } from '@/lib/text/record-title';
import type { RefusedGroup } from '@/services/sync/refused-groups';

function RefusedRow({
  record: { envelope, view, reason },
  kind,
}: {
  record: IndexedRecord;
  kind: string;
}): ReactNode {
  const { type, id } = envelope;
  const open = type === 'ownedUnit' ? () => router.navigate(unitLink(id)) : undefined;
  return (
    <Row
      title={recordTitle({ ...view }) ?? kind}
      facts={reason && 'fault' in reason ? reason.fault : undefined}
      chevron={open !== undefined}
      onPress={open}
      testID={`row-refused-${id}`}
    />
  );
}

export default function RefusedDialog({
  group,
  onClose,
}: {
  group: RefusedGroup;
  onClose: () => void;
}): ReactNode {
  return (
    <Dialog
      list
      title={`${group.label} not synced`}
      toolbar={<Text tone="muted">{group.advice}</Text>}
      action={
        group.upgradeHelps
          ? { label: 'See plans', icon: 'plans', onPress: () => router.navigate('/plans') }
          : undefined
      }
      dismissLabel="Close"
      onClose={onClose}
      testID="dialog-refused"
    >
      <CardList
        bare
        items={group.records}
        keyOf={({ envelope }) => recordKey(envelope)}
        renderRow={(record) => <RefusedRow record={record} kind={group.label} />}
      />
    </Dialog>
  );
}
