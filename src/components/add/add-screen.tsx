import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Status } from '@contract/vocabulary';

import CardPage from '@/components/ui/card-page';
import PartGate from '@/components/ui/part-gate';
import Screen from '@/components/ui/screen';
import { useUnitAllowance } from '@/hooks/use-unit-allowance';
import { readBarcode } from '@/lib/catalogue/barcodes';
import { searchableCataloguePart } from '@/lib/catalogue/catalogue-search';
import { mainFactionId } from '@/lib/catalogue/factions';
import { factionNamed } from '@/lib/catalogue/shelves';

import AddToolbar from './add-toolbar';
import BrowseFactionRow from './browse-faction-row';
import EntryList from './entry-list';
import FactionBrowser from './faction-browser';
import NoMatch from './no-match';
import OwnUnitRow from './own-unit-row';
import ScanOutcome from './scan-outcome';
import { useAddActions } from './use-add-actions';
import { useRanking } from './use-ranking';

function clearScan(): void {
  router.setParams({ scan: undefined });
}

/** `scan` is set by Scan as it hands over: the code that it does not know, or "refused". */
export default function AddScreen(): ReactNode {
  const { q = '', faction = '', scan = '' } = useLocalSearchParams();
  const allowance = useUnitAllowance();
  const [{ system, collected }, chooseSystem] = useRanking();
  const [query, setQuery] = useState(String(q));
  const [factionId, setFactionId] = useState(mainFactionId(String(faction)));
  const [status, setStatus] = useState<Status>('unbuilt');
  const unknownCode = readBarcode(String(scan));
  const { add, preview, addOwn, dialogs } = useAddActions({
    system,
    factionId,
    status,
    unknownCode,
    onBoxAdded: clearScan,
  });
  const outcome = (unknownCode || scan === 'refused') && (
    <ScanOutcome unknownCode={unknownCode} onDismiss={clearScan} />
  );
  const named = factionId ? undefined : factionNamed(query);
  const ownUnitRow = <OwnUnitRow onPress={() => addOwn(query.trim())} />;
  const allFactions = (): void => setFactionId(null);

  function browseFaction(id: string): void {
    setQuery('');
    setFactionId(id);
  }

  function searchForCode(code: string): void {
    setQuery('');
    router.setParams({ scan: code });
  }

  return (
    <Screen
      title="Add"
      subtitle={allowance}
      back="/"
      scroll={false}
      toolbar={
        <AddToolbar
          {...{ query, factionId, status }}
          autoFocus={!faction}
          onQuery={setQuery}
          onAllFactions={allFactions}
          onStatus={setStatus}
        />
      }
      testID="screen-add"
    >
      {query.trim() || factionId ? (
        <PartGate page part={searchableCataloguePart}>
          {(catalogue) => (
            <EntryList
              {...{ catalogue, system, factionId, collected }}
              boxesFirst={unknownCode !== null}
              query={query.trim()}
              resetKey={`${query.trim()} ${scan}`}
              header={
                (outcome || named) && (
                  <>
                    {outcome}
                    {named && <BrowseFactionRow faction={named} onPress={() => browseFaction(named.id)} />}
                  </>
                )
              }
              empty={
                <NoMatch
                  code={readBarcode(query)}
                  factionId={factionId}
                  onAllFactions={allFactions}
                  onUnknownCode={searchForCode}
                />
              }
              footer={ownUnitRow}
              onOpen={preview}
              onAdd={add}
            />
          )}
        </PartGate>
      ) : (
        <CardPage resetKey={String(scan)}>
          {outcome}
          {ownUnitRow}
          <FactionBrowser system={system} onSystem={chooseSystem} onFaction={setFactionId} />
        </CardPage>
      )}
      {dialogs}
    </Screen>
  );
}
