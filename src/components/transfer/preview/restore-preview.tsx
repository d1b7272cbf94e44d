import { type ReactNode, useState } from 'react';

import type { CardGroup } from '@/components/ui/card-list';
import Cluster from '@/components/ui/cluster';
import { goToTab } from '@/components/ui/go-to-tab';
import HeroCard from '@/components/ui/hero-card';
import Notice from '@/components/ui/notice';
import StatTile from '@/components/ui/stat-tile';
import Text from '@/components/ui/text';
import { usePhotoLibrary } from '@/hooks/use-photo-library';
import { useSettings } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import type { Backup } from '@/lib/backup/format';
import type { Pictures } from '@/lib/backup/photo-archive';
import type { RestoreItem } from '@/lib/backup/plan-restore';
import { dayOf } from '@/lib/dates/days';
import { dayLabel } from '@/lib/dates/labels';
import { type PlannedRow, withTicks } from '@/lib/imports/plan';
import { groupBy } from '@/lib/lists/group-by';
import { counted, joinFacts } from '@/lib/text/counted';
import { noteBackupRestored, previewRestore, restoreBackup } from '@/repositories/backup';
import { reportFailure } from '@/services/feedback';

import PreviewFrame from './preview-frame';
import { useChoices } from './use-choices';

type RestoreRow = PlannedRow & RestoreItem;

const MOST_UNFOLDED = 30;
const HEADINGS = { changed: 'Would be changed', added: 'Would be added' };

function rowOf(item: RestoreItem, index: number): RestoreRow {
  return {
    ...item,
    index,
    name: item.title,
    facts: joinFacts(...item.differences),
    state: 'new',
    guessed: false,
    notes: [],
    ticked: true,
    uses: 0,
  };
}

function groupsByKind(rows: readonly RestoreRow[]): CardGroup<RestoreRow>[] {
  return [...groupBy(rows, ({ change, kind }) => `${change}-${kind}`)].map(([key, items]) => ({
    key,
    items,
    title: items[0].kind,
    heading: HEADINGS[items[0].change],
  }));
}

export default function RestorePreview({
  backup,
  pictures,
}: {
  backup: Backup;
  pictures: Pictures | null;
}): ReactNode {
  const save = useSave();
  const { store } = useWorkspace();
  const library = usePhotoLibrary();
  const { timeZone } = useSettings();
  // Worked out once, so that what is confirmed is what was shown.
  const [{ items, unchanged }] = useState(() => previewRestore(store, backup));
  const [ticks, tick] = useChoices<number, boolean>();

  const rows = withTicks(items.map(rowOf), ticks);
  const confirmed = rows.filter(({ ticked }) => ticked);
  const changed = items.filter(({ change }) => change === 'changed').length;
  const pictureCount = pictures?.size ?? 0;
  const pictureless = items.filter(
    ({ envelope: { type, id } }) => type === 'photo' && !pictures?.has(id),
  ).length;
  const restoring =
    confirmed.length === 0 && pictureCount > 0 ? 'photos' : counted(confirmed.length, 'record');

  async function restore(): Promise<object | undefined> {
    const saved = await save(
      (workspace) =>
        restoreBackup(workspace, confirmed, pictures ? { from: pictures, to: library } : undefined),
      {
        done: `Restored ${restoring}`,
        undo: confirmed.length > 0,
        action: { label: 'View', onPress: () => goToTab('/') },
      },
    );
    if (saved) await noteBackupRestored(store, backup).catch(reportFailure);
    return saved;
  }

  return (
    <PreviewFrame
      title="Restore a backup"
      groups={groupsByKind(rows)}
      startFolded={items.length > MOST_UNFOLDED}
      onTicks={tick}
      confirmLabel={`Restore ${restoring}`}
      blocker={
        confirmed.length + pictureCount === 0 &&
        (items.length > 0 ? 'Tick at least one record.' : 'Everything in this backup is already here.')
      }
      onConfirm={restore}
    >
      <HeroCard
        title={dayLabel(dayOf(backup.createdAt, timeZone))}
        subtitle={joinFacts(
          `A backup of ${counted(backup.records.length, 'record')}`,
          pictureCount > 0 && counted(pictureCount, 'photo'),
        )}
      >
        <Cluster stretch>
          <StatTile label="To add" value={items.length - changed} tone="accent" testID="tile-added" />
          <StatTile
            label="To change"
            value={changed}
            tone={changed > 0 ? 'warning' : undefined}
            testID="tile-changed"
          />
          <StatTile label="The same" value={unchanged} />
        </Cluster>
        <Text tone="muted">Only ticked records are written. Anything that you have added since stays.</Text>
      </HeroCard>
      {pictureless > 0 && (
        <Notice
          tone="warning"
          message={`This file has no picture for ${counted(pictureless, 'photo')}. Pictures return from a backup with photos, or from your account.`}
        />
      )}
    </PreviewFrame>
  );
}
