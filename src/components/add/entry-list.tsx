import { type ReactNode, useState } from 'react';

import type { GameSystem } from '@contract/vocabulary';

import EntryRow from '@/components/catalogue/entry-row';
import HiddenLegacyNotice from '@/components/catalogue/hidden-legacy-notice';
import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import EmptyPanel from '@/components/ui/empty-panel';
import IconButton from '@/components/ui/icon-button';
import { useBoxByBarcode } from '@/hooks/use-box-by-barcode';
import { useLegacyToggle } from '@/hooks/use-legacy-toggle';
import { readBarcode, UNKNOWN_BOX_MESSAGE } from '@/lib/catalogue/barcodes';
import type { CatalogueEntry, SearchableCatalogue } from '@/lib/catalogue/catalogue-search';
import { entryTitle } from '@/lib/catalogue/entry-facts';
import { factionName } from '@/lib/catalogue/factions';
import { entryShelves } from '@/lib/catalogue/shelves';

/** A first letter matches thousands, and laying them all out would slow the keystroke. */
const PAGE = 40;

/** Search results, or with no query a faction's whole range. A typed barcode finds its box. */
export default function EntryList({
  catalogue,
  query,
  system,
  factionId,
  header,
  footer,
  onOpen,
  onAdd,
  onAllFactions,
  onUnknownCode,
}: {
  catalogue: SearchableCatalogue;
  query: string;
  system: GameSystem;
  factionId: string | null;
  header: ReactNode;
  footer: ReactNode;
  onOpen: (entry: CatalogueEntry) => void;
  onAdd: (entry: CatalogueEntry, catalogue: SearchableCatalogue) => void;
  onAllFactions: () => void;
  onUnknownCode: (code: string) => void;
}): ReactNode {
  const [showLegacy] = useLegacyToggle();
  const [paged, setPaged] = useState({ query, limit: PAGE });
  const limit = paged.query === query ? paged.limit : PAGE;
  const code = readBarcode(query);
  const coded = useBoxByBarcode(code, catalogue);
  const { shelves, hiddenLegacy, hasMore } = entryShelves(catalogue, {
    query,
    system,
    factionId,
    showLegacy,
    limit,
  });

  const empty = code ? (
    <EmptyPanel icon="barcode-scan" title="Unknown barcode" message={UNKNOWN_BOX_MESSAGE}>
      <Button label="Search by name" onPress={() => onUnknownCode(code)} />
    </EmptyPanel>
  ) : (
    <EmptyPanel
      icon="magnify"
      title="No match"
      message={
        factionId
          ? `Only ${factionName(factionId)} was searched.`
          : 'Try fewer words, or add it as a unit of your own.'
      }
      testID="panel-no-match"
    >
      {factionId ? <Button label="Search every faction" onPress={onAllFactions} /> : null}
    </EmptyPanel>
  );

  return (
    <CardList<CatalogueEntry>
      groups={coded ? [{ key: 'matches', items: [coded] }] : shelves}
      keyOf={(entry) => entry.id}
      renderRow={(entry, position) => (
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
              onPress={() => onAdd(entry, catalogue)}
              testID={`button-add-${entry.id}`}
            />
          }
        />
      )}
      header={header}
      empty={hiddenLegacy === 0 && empty}
      footer={
        !hasMore && (
          <>
            <HiddenLegacyNotice count={hiddenLegacy} />
            {footer}
          </>
        )
      }
      resetKey={`${factionId} ${query}`}
      onEndReached={hasMore ? () => setPaged({ query, limit: limit * 2 }) : undefined}
      testID="list-entries"
    />
  );
}
