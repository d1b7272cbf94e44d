import type { ComponentProps, ReactNode } from 'react';

import type { RecordType } from '@contract/records/table';

import NotSyncedPill from '@/components/account/not-synced-pill';
import CardList from '@/components/ui/card-list';
import IconButton from '@/components/ui/icon-button';
import type Row from '@/components/ui/row';
import SelectionHeader from '@/components/ui/selection-header';
import { useDelete } from '@/hooks/use-delete';
import { selectableRow, useSelection } from '@/hooks/use-selection';

import TabControls, { type Controls } from './tab-controls';

/** Spread these on the `Row`. `checked` is undefined unless a selection is under way. */
export type ListedRow = Pick<
  ComponentProps<typeof Row>,
  'position' | 'badge' | 'checked' | 'selected' | 'onPress' | 'onLongPress' | 'testID'
>;

/** A tab's list: its main action, long-press selection, and batch delete with Undo. */
export default function RecordList<T extends { id: string }>({
  type,
  noun,
  main,
  actions,
  openId,
  onOpen,
  renderRow,
  renderBatch,
  ...list
}: Omit<ComponentProps<typeof CardList<T>>, 'keyOf' | 'renderRow'> &
  Pick<Controls, 'main' | 'actions'> & {
    type: RecordType;
    /** Singular and in lower case, such as "stash item". */
    noun: string;
    /** The record whose detail shows beside the list. */
    openId?: string;
    onOpen: (item: T) => void;
    renderRow: (item: T, row: ListedRow) => ReactNode;
    /** Buttons at the foot of the screen during a selection. */
    renderBatch?: (ids: string[], endSelection: () => void) => ReactNode;
  }): ReactNode {
  const selection = useSelection();
  const remove = useDelete(type, noun);
  const listed = list.groups?.flatMap(({ items }) => items) ?? list.items ?? [];
  const allIds = listed.map(({ id }) => id);
  // A ticked row may since have been filtered out, or deleted on another device.
  const ids = allIds.filter((id) => selection.ids.has(id));

  async function removeChosen(): Promise<void> {
    if (await remove(ids)) selection.end();
  }

  return (
    <>
      {selection.active ? (
        <TabControls
          header={
            <SelectionHeader
              selection={{ ...selection, ids: new Set(ids) }}
              allIds={allIds}
              actions={
                <IconButton
                  icon="delete-outline"
                  label="Delete selected"
                  tone="danger"
                  disabled={ids.length === 0}
                  onPress={removeChosen}
                  testID="button-delete-selected"
                />
              }
            />
          }
          footer={renderBatch?.(ids, selection.end)}
        />
      ) : (
        <TabControls
          main={main}
          actions={
            <>
              {actions}
              {allIds.length > 0 && (
                <IconButton
                  icon="check-all"
                  label={`Select ${noun}s`}
                  onPress={() => selection.select([])}
                  testID="button-select"
                />
              )}
            </>
          }
        />
      )}
      <CardList
        keyOf={({ id }) => id}
        renderRow={(item, position) =>
          renderRow(item, {
            position,
            badge: <NotSyncedPill type={type} id={item.id} />,
            selected: !selection.active && item.id === openId,
            ...selectableRow(selection, item.id, () => onOpen(item)),
            testID: `row-${noun.replaceAll(' ', '-')}-${item.id}`,
          })
        }
        {...list}
      />
    </>
  );
}
