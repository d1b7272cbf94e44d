import type { ReactNode } from 'react';

import type { Saved } from '@contract/records/table';
import { MOST_OF_A_STASH_ITEM } from '@contract/records/workbench';

import Button from '@/components/ui/button';
import ControlRow from '@/components/ui/control-row';
import LimitMeter from '@/components/ui/limit-meter';
import { cardsBy } from '@/components/ui/records/cards-by';
import NoMatches from '@/components/ui/records/no-matches';
import NoRecords from '@/components/ui/records/no-records';
import RecordList, { type ListedRow } from '@/components/ui/records/record-list';
import SearchField from '@/components/ui/search-field';
import Stepper from '@/components/ui/stepper';
import { useEdit } from '@/hooks/use-edit';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';
import { useRoom } from '@/hooks/use-room';
import { useSearch } from '@/hooks/use-search';
import { sortByName } from '@/lib/lists/sort-by-name';
import type { SearchTexts } from '@/lib/search/create-search';

import StashDialog from './stash-dialog';

type StashItem = Saved<'stashItem'>;

const CARDS = {
  sprue: { title: 'Sprues', icon: 'sprue' },
  bit: { title: 'Bits', icon: 'package-variant-closed' },
} as const;

function textsOf({ name, kind }: StashItem): SearchTexts {
  return { name, also: [kind] };
}

function StashRow({ item, ...row }: ListedRow & { item: StashItem }): ReactNode {
  const edit = useEdit('stashItem', item.id);
  const choosing = row.checked !== undefined;
  // By a step, since a quick second tap can come before the first has been drawn.
  const step = (by: number): unknown => edit(({ qty }) => ({ qty: Math.max(0, qty + by) }));
  const stepper = !choosing && (
    <Stepper
      label={`quantity of ${item.name}`}
      value={item.qty}
      max={MOST_OF_A_STASH_ITEM}
      onChange={(qty) => step(qty - item.qty)}
    />
  );
  return (
    <ControlRow
      title={item.name}
      facts={item.qty === 0 ? 'None left' : undefined}
      trailing={stepper}
      {...row}
    />
  );
}

export default function StashTab(): ReactNode {
  const items = useRecords('stashItem');
  const { query, setQuery, found } = useSearch(
    sortByName(items, ({ name }) => name),
    textsOf,
  );
  const editor = useEditor<StashItem>();
  const ifRoom = useRoom('stashItems', items.length);
  const add = (): void => ifRoom(editor.open);

  return (
    <>
      <RecordList
        type="stashItem"
        noun="stash item"
        main={{ label: 'Add to stash', onPress: add, testID: 'button-add-stash-item' }}
        groups={cardsBy(found, ({ kind }) => kind, CARDS)}
        foldable={!query}
        resetKey={query}
        header={
          items.length > 0 && (
            <>
              <SearchField label="Search the stash" value={query} onChange={setQuery} testID="search-stash" />
              <LimitMeter limit="stashItems" held={items.length} />
            </>
          )
        }
        empty={
          items.length > 0 ? (
            <NoMatches onClear={() => setQuery('')} />
          ) : (
            <NoRecords
              icon="sprue"
              title="Nothing stashed"
              message="List your spare sprues and bits, and find the right one when a kitbash calls for it."
            >
              <Button icon="plus" label="Add a sprue or bit" onPress={add} />
            </NoRecords>
          )
        }
        onOpen={editor.open}
        renderRow={(item, row) => <StashRow item={item} {...row} />}
      />
      {editor.isOpen && <StashDialog item={editor.record} onClose={editor.close} />}
    </>
  );
}
