import { type ReactNode, useDeferredValue, useState } from 'react';

import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import Dialog from '@/components/ui/dialog';
import EmptyPanel from '@/components/ui/empty-panel';
import PartGate from '@/components/ui/part-gate';
import SearchField from '@/components/ui/search-field';
import { sortByName } from '@/lib/lists/sort-by-name';
import { findInLibrary, type PaintLibrary, paintLibraryPart } from '@/lib/paints/library';
import type { Paint } from '@/lib/paints/paint';

import PaintRow from '../paint-row';
import { useMyPaintSearch, useWarmLibrary } from '../use-paint-search';

function Choices({
  library,
  query,
  onChoose,
}: {
  library: PaintLibrary;
  query: string;
  onChoose: (paint: Paint) => void;
}): ReactNode {
  const mine = useMyPaintSearch().find(query);
  const listed = new Set(mine.map(({ id }) => id));
  const others = query ? findInLibrary(library, query).filter(({ id }) => !listed.has(id)) : [];
  const groups = [
    { key: 'mine', title: 'My paints', items: query ? mine : sortByName(mine, ({ name }) => name) },
    { key: 'library', title: 'Library', items: others },
  ];
  return (
    <CardList<Paint>
      bare
      groups={groups.filter(({ items }) => items.length > 0)}
      keyOf={({ id }) => id}
      resetKey={query}
      renderRow={(paint) => (
        <PaintRow paint={paint} onPress={() => onChoose(paint)} testID={`row-pick-${paint.id}`} />
      )}
      empty={
        query ? (
          <EmptyPanel
            icon="magnify"
            title="No such paint"
            message="Try fewer words, or name it in the step’s note."
          />
        ) : (
          <EmptyPanel
            icon="water-outline"
            title="Search the library"
            message="A recipe can use any paint, whether or not you own it."
          />
        )
      }
    />
  );
}

/** Chooses one of the user's paints or of the library's, and closes. Choosing adds nothing to the user's paints. */
export default function PaintPicker({
  clearable,
  onChoose,
  onClose,
}: {
  clearable: boolean;
  onChoose: (paint: Paint | null) => void;
  onClose: () => void;
}): ReactNode {
  const [query, setQuery] = useState('');
  const asked = useDeferredValue(query.trim());
  useWarmLibrary();

  function choose(paint: Paint | null): void {
    onClose();
    onChoose(paint);
  }

  return (
    <Dialog
      list
      title="Choose a paint"
      onClose={onClose}
      toolbar={
        <SearchField
          label="Search every paint"
          value={query}
          onChange={setQuery}
          autoFocus
          testID="search-any-paint"
        />
      }
      secondary={clearable && <Button kind="outlined" label="No paint" onPress={() => choose(null)} />}
      testID="dialog-paint-picker"
    >
      <PartGate part={paintLibraryPart}>
        {(library) => <Choices library={library} query={asked} onChoose={choose} />}
      </PartGate>
    </Dialog>
  );
}
