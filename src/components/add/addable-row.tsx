import type { ReactNode } from 'react';

import EntryRow from '@/components/catalogue/entry-row';
import type { CardPosition } from '@/components/ui/card-styles';
import IconButton from '@/components/ui/icon-button';
import type { Catalogue } from '@/lib/catalogue/catalogue';
import type { CatalogueEntry } from '@/lib/catalogue/catalogue-search';
import { entryTitle } from '@/lib/catalogue/entry-facts';

/** The row opens a preview, and its plus adds at once. */
export default function AddableRow({
  entry,
  catalogue,
  position,
  onOpen,
  onAdd,
}: {
  entry: CatalogueEntry;
  catalogue: Catalogue;
  position?: CardPosition;
  onOpen: (entry: CatalogueEntry) => void;
  onAdd: (entry: CatalogueEntry) => void;
}): ReactNode {
  return (
    <EntryRow
      entry={entry}
      catalogue={catalogue}
      position={position}
      onPress={() => onOpen(entry)}
      trailing={
        <IconButton
          outlined
          icon="plus"
          label={`Add ${entryTitle(entry)}`}
          onPress={() => onAdd(entry)}
          testID={`button-add-${entry.id}`}
        />
      }
    />
  );
}
