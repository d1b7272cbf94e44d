import { type ReactNode, useState } from 'react';

import Card from '@/components/ui/card';
import CardList from '@/components/ui/card-list';
import CardPage from '@/components/ui/card-page';
import EmptyPanel from '@/components/ui/empty-panel';
import { findInLibrary, type PaintLibrary } from '@/lib/paints/library';

import LibraryRow from './library-row';
import ShowAllRow, { BEST_MATCHES } from './show-all-row';
import TicksKey from './ticks-key';

export default function LibraryMatches({
  library,
  query,
  footer,
}: {
  library: PaintLibrary;
  query: string;
  footer: ReactNode;
}): ReactNode {
  const [unfoldedQuery, setUnfoldedQuery] = useState('');
  const found = findInLibrary(library, query);

  if (query === unfoldedQuery) {
    return (
      <CardList
        items={found}
        keyOf={({ id }) => id}
        renderRow={(paint, position) => <LibraryRow paint={paint} position={position} />}
        header={<TicksKey />}
        footer={footer}
      />
    );
  }

  return (
    <CardPage resetKey={query}>
      {found.length === 0 ? (
        <EmptyPanel
          icon="magnify"
          title="Not in the library"
          message="Try fewer words, or make it your own paint."
        />
      ) : (
        <>
          <TicksKey />
          <Card ruled testID="list-library">
            {/* Keyed by rank, so that a keystroke rewrites the rows rather than replacing them. */}
            {found.slice(0, BEST_MATCHES).map((paint, rank) => (
              <LibraryRow key={rank} paint={paint} />
            ))}
            <ShowAllRow found={found.length} onPress={() => setUnfoldedQuery(query)} />
          </Card>
        </>
      )}
      {footer}
    </CardPage>
  );
}
