import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { GameSystem, Status } from '@contract/vocabulary';

import PartGate from '@/components/catalogue/part-gate';
import Button from '@/components/ui/button';
import Screen from '@/components/ui/screen';
import SearchField from '@/components/ui/search-field';
import { usePart } from '@/hooks/use-part';
import { useBrowsedSystem } from '@/hooks/use-preference';
import { useUnitAllowance } from '@/hooks/use-unit-allowance';
import { BOTH_HALVES, chosenItems, editableLines } from '@/lib/catalogue/add-forms';
import { readBarcode } from '@/lib/catalogue/barcodes';
import type { Catalogue } from '@/lib/catalogue/catalogue';
import { type CatalogueEntry, isBox, searchableCataloguePart } from '@/lib/catalogue/catalogue-search';
import { mainFactionId } from '@/lib/catalogue/factions';
import { ownedUnitFields } from '@/lib/catalogue/unit-fields';

import AddBoxDialog from './add-box-dialog';
import AddChips from './add-chips';
import AddUnitDialog from './add-unit-dialog';
import EntryList from './entry-list';
import FactionBrowser from './faction-browser';
import OwnUnitDialog from './own-unit-dialog';
import OwnUnitRow from './own-unit-row';
import ScanOutcome from './scan-outcome';
import { useAdding } from './use-adding';

function clearScan(): void {
  router.setParams({ scan: undefined });
}

/** `scan` is set by Scan as it hands over: the code that it does not know, or "refused". */
export default function AddScreen(): ReactNode {
  const { q = '', faction = '', scan = '' } = useLocalSearchParams();
  const add = useAdding();
  const allowance = useUnitAllowance();
  const { data: loaded } = usePart(searchableCataloguePart);
  const [browsed, browse] = useBrowsedSystem();
  // Adding turns the browsed system, and that must not reorder the results under the user's finger.
  const [system, setSystem] = useState(browsed);
  const [query, setQuery] = useState(String(q));
  const [factionId, setFactionId] = useState(mainFactionId(String(faction)));
  const [status, setStatus] = useState<Status>('unbuilt');
  const [opened, setOpened] = useState<CatalogueEntry>();
  const [addingOwn, setAddingOwn] = useState(false);
  const unknownCode = readBarcode(String(scan));
  const outcome = (unknownCode || scan === 'refused') && (
    <ScanOutcome unknownCode={unknownCode} onDismiss={clearScan} />
  );
  const ownUnitRow = <OwnUnitRow onPress={() => setAddingOwn(true)} />;
  const allFactions = (): void => setFactionId(null);
  const close = (): void => setOpened(undefined);

  function chooseSystem(chosen: GameSystem): void {
    setSystem(chosen);
    browse(chosen);
  }

  function addAtOnce(entry: CatalogueEntry, catalogue: Catalogue): void {
    if (!isBox(entry)) void add.unit({ ...ownedUnitFields(entry), status });
    else if (entry.halves.length > 0 || unknownCode) setOpened(entry);
    else
      void add.box(entry, chosenItems(editableLines(entry, catalogue, factionId), BOTH_HALVES, catalogue), {
        status,
      });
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
        <>
          <SearchField
            label="Search units and boxes"
            value={query}
            onChange={setQuery}
            autoFocus={!faction}
            trailing={
              <Button
                icon="barcode-scan"
                label="Scan"
                onPress={() => router.push('/scan')}
                testID="button-scan"
              />
            }
            testID="search-catalogue"
          />
          <AddChips factionId={factionId} status={status} onAllFactions={allFactions} onStatus={setStatus} />
        </>
      }
      testID="screen-add"
    >
      {query.trim() || factionId ? (
        <PartGate part={searchableCataloguePart}>
          {(catalogue) => (
            <EntryList
              {...{ catalogue, query, system, factionId }}
              header={outcome}
              footer={ownUnitRow}
              onOpen={setOpened}
              onAdd={addAtOnce}
              onAllFactions={allFactions}
              onUnknownCode={searchForCode}
            />
          )}
        </PartGate>
      ) : (
        <FactionBrowser
          system={system}
          header={
            <>
              {outcome}
              {ownUnitRow}
            </>
          }
          onSystem={chooseSystem}
          onFaction={setFactionId}
        />
      )}
      {opened &&
        loaded &&
        (isBox(opened) ? (
          <AddBoxDialog
            box={opened}
            catalogue={loaded}
            {...{ status, factionId, unknownCode }}
            onAdded={clearScan}
            onClose={close}
          />
        ) : (
          <AddUnitDialog unit={opened} catalogue={loaded} status={status} onClose={close} />
        ))}
      {addingOwn && (
        <OwnUnitDialog
          name={query.trim()}
          {...{ system, factionId, status }}
          onClose={() => setAddingOwn(false)}
        />
      )}
    </Screen>
  );
}
