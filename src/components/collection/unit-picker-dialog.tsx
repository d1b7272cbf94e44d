import { type ReactNode, useDeferredValue, useState } from 'react';

import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import Cluster from '@/components/ui/cluster';
import Dialog from '@/components/ui/dialog';
import EmptyPanel from '@/components/ui/empty-panel';
import NoRecords from '@/components/ui/records/no-records';
import SearchField from '@/components/ui/search-field';
import Text from '@/components/ui/text';
import { useRecords } from '@/hooks/use-records';
import { useUnitSearch } from '@/hooks/use-unit-search';
import { factionName } from '@/lib/catalogue/factions';
import { byName } from '@/lib/collection/grouping';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { countCopies } from '@/lib/collection/tally';
import { formatCount, joinFacts } from '@/lib/text/counted';

import { useSelectedUnits } from './batch/use-selected-units';
import UnitRow from './unit-row';

function TickBar({
  ticked,
  found,
  onTickFound,
}: {
  ticked: ReadonlySet<string>;
  found: readonly OwnedUnit[];
  onTickFound: (on: boolean) => void;
}): ReactNode {
  const copies = countCopies(useSelectedUnits(ticked));
  const allTicked = found.every(({ id }) => ticked.has(id));
  return (
    <Cluster justify="between">
      <Text variant="label" tone="muted" aria-live="polite">
        {formatCount(copies)} selected
      </Text>
      <Button
        kind="text"
        label={allTicked ? 'Select none' : `Select all ${formatCount(countCopies(found))}`}
        disabled={found.length === 0}
        onPress={() => onTickFound(!allTicked)}
        testID="button-select-all"
      />
    </Cluster>
  );
}

function NoUnits({ isSearched }: { isSearched: boolean }): ReactNode {
  return isSearched ? (
    <EmptyPanel icon="magnify" title="No match" message="Try fewer letters, or a faction’s name." />
  ) : (
    <NoRecords icon="collection" title="No units to choose" message="Add some to your collection first." />
  );
}

/** Chooses one of the user's units or, with `multiple`, any number of them. It closes itself on a choice. */
export default function UnitPickerDialog({
  title,
  units,
  multiple,
  chosenIds,
  confirmLabel,
  factsOf,
  toolbar,
  onChoose,
  onClear,
  onClose,
}: {
  title: string;
  /** What to offer, in order. Without it, every unit by name. */
  units?: readonly OwnedUnit[];
  multiple?: boolean;
  /** Ticked, or marked, from the start. */
  chosenIds?: readonly string[];
  confirmLabel?: string;
  factsOf?: (unit: OwnedUnit) => string;
  /** Further controls, under the search field. */
  toolbar?: ReactNode;
  onChoose: (ids: string[]) => void;
  onClear?: () => void;
  onClose: () => void;
}): ReactNode {
  const everyUnit = useRecords('ownedUnit');
  const offered = units ?? byName(everyUnit);
  const [query, setQuery] = useState('');
  const asked = useDeferredValue(query);
  const found = useUnitSearch(offered, asked);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set(chosenIds));

  function tick(chosen: readonly OwnedUnit[], on: boolean): void {
    const next = new Set(ticked);
    for (const { id } of chosen) next[on ? 'add' : 'delete'](id);
    setTicked(next);
  }

  function finish(act: () => void): void {
    onClose();
    act();
  }

  const confirm = {
    label: confirmLabel ?? 'Done',
    disabled: ticked.size === 0 && !chosenIds?.length,
    onPress: () => finish(() => onChoose([...ticked])),
  };

  return (
    <Dialog
      list
      title={title}
      onClose={onClose}
      action={multiple ? confirm : undefined}
      secondary={onClear && <Button kind="outlined" label="Clear" onPress={() => finish(onClear)} />}
      toolbar={
        <>
          <SearchField label="Search your units" value={query} onChange={setQuery} testID="search-units" />
          {toolbar}
          {multiple && offered.length > 0 && (
            <TickBar ticked={ticked} found={found} onTickFound={(on) => tick(found, on)} />
          )}
        </>
      }
      testID="dialog-unit-picker"
    >
      <CardList
        bare
        items={found}
        keyOf={(unit) => unit.id}
        resetKey={asked}
        renderRow={(unit) => (
          <UnitRow
            unit={unit}
            {...(factsOf
              ? { facts: factsOf(unit) }
              : { note: joinFacts(factionName(unit.factionId), unit.location) })}
            icon={undefined}
            checked={multiple ? ticked.has(unit.id) : undefined}
            selected={!multiple && ticked.has(unit.id)}
            onPress={() =>
              multiple ? tick([unit], !ticked.has(unit.id)) : finish(() => onChoose([unit.id]))
            }
            testID={`row-pick-${unit.id}`}
          />
        )}
        empty={<NoUnits isSearched={offered.length > 0} />}
      />
    </Dialog>
  );
}
