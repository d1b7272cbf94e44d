import { type ReactNode, useState } from 'react';

import HiddenLegacyNotice from '@/components/catalogue/hidden-legacy-notice';
import Card from '@/components/ui/card';
import CardList from '@/components/ui/card-list';
import CardPage from '@/components/ui/card-page';
import Row from '@/components/ui/row';
import { useBoxByBarcode } from '@/hooks/use-box-by-barcode';
import { useLegacyToggle } from '@/hooks/use-legacy-toggle';
import { readBarcode } from '@/lib/catalogue/barcodes';
import type { CatalogueEntry, SearchableCatalogue } from '@/lib/catalogue/catalogue-search';
import { type EntryFilter, findEntries, kindShelves } from '@/lib/catalogue/shelves';
import { formatCount } from '@/lib/text/counted';

import AddableRow from './addable-row';
import OwnMatches, { useOwnMatches } from './own-matches';

/** A keystroke redraws only this many rows, however many match. */
const BEST = 8;
/** A larger range opens as its headings, so that every role is in reach without scrolling. */
const LONGEST_UNFOLDED = 20;

/** A query's matches, or with no query a faction's whole range. A typed barcode finds its box. */
export default function EntryList({
  catalogue,
  query,
  system,
  factionId,
  collected,
  boxesFirst,
  header,
  resetKey,
  empty,
  footer,
  onOpen,
  onAdd,
}: Omit<EntryFilter, 'showLegacy'> & {
  catalogue: SearchableCatalogue;
  header: ReactNode;
  /** The list returns to its top when this changes. */
  resetKey: string;
  empty: ReactNode;
  footer: ReactNode;
  onOpen: (entry: CatalogueEntry) => void;
  onAdd: (entry: CatalogueEntry) => void;
}): ReactNode {
  const [showLegacy] = useLegacyToggle();
  const [unfoldedQuery, setUnfoldedQuery] = useState('');
  const coded = useBoxByBarcode(readBarcode(query), catalogue);
  const { entries, hiddenLegacy } = findEntries(catalogue, {
    query,
    system,
    factionId,
    showLegacy,
    collected,
    boxesFirst,
  });
  const best = coded ? [coded] : entries.slice(0, BEST);
  const own = useOwnMatches(query);
  const noMatch = hiddenLegacy === 0 && own.length === 0 && empty;
  const foot = (
    <>
      {own.length > 0 && <OwnMatches units={own} />}
      <HiddenLegacyNotice count={hiddenLegacy} />
      {footer}
    </>
  );

  if (!query || query === unfoldedQuery) {
    return (
      <CardList
        items={entries}
        groups={query ? undefined : kindShelves(entries)}
        startFolded={!query && entries.length > LONGEST_UNFOLDED}
        keyOf={(entry) => entry.id}
        renderRow={(entry, position) => <AddableRow {...{ entry, catalogue, position, onOpen, onAdd }} />}
        header={header}
        resetKey={resetKey}
        empty={noMatch}
        footer={foot}
        testID="list-entries"
      />
    );
  }

  return (
    <CardPage resetKey={resetKey}>
      {header}
      {best.length === 0 && noMatch}
      {best.length > 0 && (
        <Card ruled testID="list-entries">
          {/* Keyed by rank, so that a keystroke rewrites the rows rather than replacing them. */}
          {best.map((entry, rank) => (
            <AddableRow key={rank} {...{ entry, catalogue, onOpen, onAdd }} />
          ))}
          {entries.length > BEST && (
            <Row
              title={`Show all ${formatCount(entries.length)} matches`}
              tone="accent"
              chevron
              onPress={() => setUnfoldedQuery(query)}
              testID="row-all-matches"
            />
          )}
        </Card>
      )}
      {foot}
    </CardPage>
  );
}
