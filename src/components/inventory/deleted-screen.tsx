import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { DELETED_DAYS_KEPT } from '@contract/envelope';
import { RECORD_TABLE } from '@contract/records/table';

import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import type { IconName } from '@/components/ui/icon';
import IconButton from '@/components/ui/icon-button';
import Notice from '@/components/ui/notice';
import NoRecords from '@/components/ui/records/no-records';
import Screen from '@/components/ui/screen';
import SelectionHeader from '@/components/ui/selection-header';
import { useStoreQuery } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useSelection } from '@/hooks/use-selection';
import {
  DELETABLE_TYPES,
  type DeletableType,
  type DeletedRecord,
  listDeleted,
} from '@/lib/collection/deleted';
import { counted } from '@/lib/text/counted';
import { bringBack } from '@/repositories/bring-back';

import DeletedRow from './deleted-row';

const ICONS: Record<DeletableType, IconName> = {
  ownedUnit: 'collection',
  army: 'armies',
  photo: 'image-outline',
  paint: 'water-outline',
  recipe: 'workbench',
  stashItem: 'package-variant-closed',
  project: 'check-all',
  session: 'timer-outline',
  repairItem: 'wrench-outline',
  note: 'file-document-outline',
  challenge: 'trophy-outline',
  spendEntry: 'spending',
  budgetGoal: 'calendar',
};

export default function DeletedScreen(): ReactNode {
  const save = useSave();
  const selection = useSelection();
  const byType = useStoreQuery(
    useShallow(({ records }) => DELETABLE_TYPES.map((type) => records.deleted(type))),
  );
  const now = useStoreQuery((store) => Math.ceil(store.now() / millisecondsInMinute) * millisecondsInMinute);
  const groups = DELETABLE_TYPES.map((type, index) => ({
    key: type,
    title: RECORD_TABLE[type].label,
    icon: ICONS[type],
    items: listDeleted(type, byType[index], now),
  })).filter(({ items }) => items.length > 0);
  const everything = groups.flatMap(({ items }) => items);
  const chosen = everything.filter(({ key }) => selection.ids.has(key));

  async function restore(records: readonly DeletedRecord[], subject: string): Promise<void> {
    const saved = await save((workspace) => bringBack(workspace, records), {
      done: `${subject} brought back`,
      undo: true,
    });
    if (saved) selection.end();
  }

  return (
    <Screen
      title="Recently deleted"
      back="/inventory"
      scroll={false}
      header={
        selection.active && (
          <SelectionHeader selection={selection} allIds={everything.map(({ key }) => key)} />
        )
      }
      actions={
        everything.length > 1 && (
          <IconButton
            icon="check-circle-outline"
            label="Select records"
            onPress={() => selection.select([])}
          />
        )
      }
      footer={
        selection.active && (
          <Button
            label="Bring back"
            icon="restore"
            disabled={chosen.length === 0}
            onPress={() => restore(chosen, counted(chosen.length, 'record'))}
            testID="button-restore-selected"
          />
        )
      }
      testID="screen-deleted"
    >
      <CardList
        groups={groups}
        keyOf={({ key }) => key}
        renderRow={(deleted, position) => (
          <DeletedRow
            deleted={deleted}
            position={position}
            selection={selection}
            onRestore={(title) => restore([deleted], title)}
          />
        )}
        header={
          groups.length > 0 && (
            <Notice
              message={`These stay for ${DELETED_DAYS_KEPT} days. A unit comes back with its photos, recipe and repairs.`}
            />
          )
        }
        empty={
          <NoRecords
            icon="restore"
            title="Nothing deleted"
            message={`Whatever you delete waits here for ${DELETED_DAYS_KEPT} days, in case you want it back.`}
          >
            <Button kind="outlined" label="Open Collection" onPress={() => router.dismissTo('/')} />
          </NoRecords>
        }
      />
    </Screen>
  );
}
