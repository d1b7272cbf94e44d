import { type ReactNode, useState } from 'react';

import type { Saved } from '@contract/records/table';

import Button from '@/components/ui/button';
import { cardsBy } from '@/components/ui/records/cards-by';
import NoRecords from '@/components/ui/records/no-records';
import RecordList from '@/components/ui/records/record-list';
import SegmentedSwitch from '@/components/ui/segmented-switch';
import { useEditor } from '@/hooks/use-editor';
import { useRecordsWhere } from '@/hooks/use-records';
import { useIsVisible } from '@/hooks/use-visible';

import RepairDialog from './repair-dialog';
import RepairRow from './repair-row';
import { useMarkFixed } from './use-mark-fixed';

const VIEWS = [
  { value: 'queue', label: 'To fix' },
  { value: 'fixed', label: 'Fixed' },
] as const;

export default function RepairsTab(): ReactNode {
  const queue = useRecordsWhere('repairItem', 'fixed', false);
  const fixed = useRecordsWhere('repairItem', 'fixed', true);
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('queue');
  const visible = useIsVisible();
  const editor = useEditor<Saved<'repairItem'>>();
  const markFixed = useMarkFixed();
  const inQueue = view === 'queue';
  // Whatever links here means the queue.
  if (!inQueue && (!visible || fixed.length === 0)) setView('queue');

  const fixAll = (
    <Button
      kind="text"
      label="Mark all fixed"
      onPress={() =>
        markFixed(
          queue.map(({ id }) => id),
          true,
        )
      }
      testID="button-fix-all"
    />
  );

  return (
    <>
      <RecordList
        type="repairItem"
        noun="repair"
        main={{ label: 'Flag a repair', onPress: () => editor.open(), testID: 'button-add-repair' }}
        groups={cardsBy(inQueue ? queue : [...fixed].reverse(), () => view, {
          queue: { title: 'Queue', icon: 'wrench-outline', action: fixAll },
          fixed: { title: 'Fixed', icon: 'check-circle-outline' },
        })}
        foldable={false}
        resetKey={view}
        header={
          fixed.length > 0 && (
            <SegmentedSwitch
              label="Show"
              options={VIEWS}
              value={view}
              onChange={setView}
              testID="switch-repairs"
            />
          )
        }
        empty={
          <NoRecords
            icon="wrench-outline"
            title="Nothing to repair"
            message="When a spear snaps or a bit goes missing, flag the unit here or from its own screen."
            testID="empty-repairs"
          >
            <Button icon="plus" label="Flag a unit" onPress={() => editor.open()} />
          </NoRecords>
        }
        onOpen={editor.open}
        renderRow={(repair, row) => <RepairRow repair={repair} {...row} />}
        renderBatch={(ids, endSelection) => (
          <Button
            icon={inQueue ? 'check' : 'restore'}
            label={inQueue ? 'Mark fixed' : 'Reopen'}
            disabled={ids.length === 0}
            onPress={async () => (await markFixed(ids, inQueue)) && endSelection()}
            testID="button-fix-selected"
          />
        )}
      />
      {editor.isOpen && <RepairDialog repair={editor.record} onClose={editor.close} />}
    </>
  );
}
