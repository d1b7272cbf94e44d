import { type ReactNode, useState, useTransition } from 'react';

import Button from '@/components/ui/button';
import IconTile from '@/components/ui/icon-tile';
import Row from '@/components/ui/row';
import Section from '@/components/ui/section';
import { useStoreQuery } from '@/hooks/use-records';
import { useLinkState } from '@/hooks/use-session';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useTier } from '@/hooks/use-workspace';
import { counted, formatCount } from '@/lib/text/counted';
import { refusedUploads } from '@/services/photos/upload-queue';
import { groupRefused } from '@/services/sync/refused-groups';

import RefusedDialog from './refused-dialog';
import { SYNC_LOOK } from './sync-look';

function SyncNowButton(): ReactNode {
  const link = useLinkState((state) => state.link);
  const [isSyncing, startSyncing] = useTransition();
  return (
    link && (
      <Button
        kind="text"
        label="Sync now"
        busy={isSyncing}
        onPress={() => startSyncing(link.retry)}
        testID="button-sync-now"
      />
    )
  );
}

function RefusedPhotosRow(): ReactNode {
  const count = useStoreQuery((store) => refusedUploads(store).length);
  const refusal = useStoreQuery((store) => refusedUploads(store).at(0)?.refusal);
  if (count === 0) return null;
  return (
    <Row
      leading={<IconTile icon="image-outline" tone="warning" />}
      title={`${counted(count, 'photo')} not uploaded`}
      facts={refusal}
      testID="row-refused-photos"
    />
  );
}

export default function SyncSection(): ReactNode {
  const { kind, label, detail } = useSyncStatus();
  const { refused, foreign } = useStoreQuery(({ records }) => records.unsettled());
  const groups = groupRefused(refused, useTier());
  const [openKey, setOpenKey] = useState<string>();
  const openGroup = groups.find(({ key }) => key === openKey);

  return (
    <Section
      title="Sync"
      icon="cloud-outline"
      action={<SyncNowButton />}
      ruled
      foldable={false}
      testID="section-sync"
    >
      <Row leading={<IconTile {...SYNC_LOOK[kind]} />} title={label} facts={detail} testID="row-sync-state" />
      {groups.map(({ key, label, records, advice }) => (
        <Row
          key={key}
          leading={<IconTile icon="cloud-off-outline" tone="warning" />}
          title={`${label}: ${formatCount(records.length)} not synced`}
          facts={advice}
          chevron
          onPress={() => setOpenKey(key)}
          testID="row-refused"
        />
      ))}
      <RefusedPhotosRow />
      {foreign.length > 0 && (
        <Row
          leading={<IconTile icon="tray-arrow-down" tone="warning" />}
          title={`${counted(foreign.length, 'record')} from a newer version`}
          facts="Nothing is lost. Update Sprueborn on this device to see everything."
          testID="row-foreign"
        />
      )}
      {openGroup && <RefusedDialog group={openGroup} onClose={() => setOpenKey(undefined)} />}
    </Section>
  );
}
