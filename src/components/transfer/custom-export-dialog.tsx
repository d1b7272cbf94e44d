import { type ReactNode, useState } from 'react';

import type { Exported } from '@contract/api/export.schema';
import { RECORD_TABLE, RECORD_TYPES, type RecordType } from '@contract/records/table';

import AccountGate from '@/components/account/account-gate';
import CheckRow from '@/components/ui/check-row';
import Dialog from '@/components/ui/dialog';
import Notice from '@/components/ui/notice';
import RowGroup from '@/components/ui/row-group';
import Text from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useBusy } from '@/hooks/use-busy';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useRecords, useStoreQuery } from '@/hooks/use-records';
import { useUser } from '@/hooks/use-session';
import { counted, formatCount } from '@/lib/text/counted';
import { fetchExport } from '@/services/api/export-calls';

function RecordCount({ type }: { type: RecordType }): ReactNode {
  return <Text tone="muted">{formatCount(useRecords(type).length)}</Text>;
}

export default function CustomExportDialog({
  onExport,
  onClose,
}: {
  onExport: (exported: Exported) => Promise<void>;
  onClose: () => void;
}): ReactNode {
  const api = useApi();
  const user = useUser();
  const isOffline = useIsOffline();
  const [busy, run] = useBusy();
  const [types, setTypes] = useState<RecordType[]>([]);
  const unsynced = useStoreQuery(
    ({ records }) =>
      records
        .everything()
        .filter(({ mark, envelope }) => mark && types.some((type) => type === envelope.type)).length,
  );

  const action = {
    label: 'Export',
    busy,
    disabled: types.length === 0,
    onPress: () => run(() => fetchExport(api, { types }).then(onExport).then(onClose)),
    testID: 'button-export',
  };

  return (
    <Dialog
      title="Custom export"
      action={user && !isOffline ? action : undefined}
      onClose={onClose}
      testID="dialog-custom-export"
    >
      <AccountGate to="export" reason="A custom export is made from your account.">
        {unsynced > 0 && (
          <Notice
            tone="warning"
            message={`The file is made from your account, which lacks ${counted(unsynced, 'change')} from this device.`}
          />
        )}
        <RowGroup bleed>
          {RECORD_TYPES.map((type) => (
            <CheckRow
              key={type}
              title={RECORD_TABLE[type].label}
              end={<RecordCount type={type} />}
              value={types.includes(type)}
              onChange={(ticked) =>
                setTypes(RECORD_TYPES.filter((other) => (other === type ? ticked : types.includes(other))))
              }
              testID={`check-export-${type}`}
            />
          ))}
        </RowGroup>
      </AccountGate>
    </Dialog>
  );
}
