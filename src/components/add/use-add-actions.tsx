import { type ReactNode, useState } from 'react';

import type { GameSystem, Status } from '@contract/vocabulary';

import { usePart } from '@/hooks/use-part';
import { BOTH_HALVES, chosenItems, editableLines } from '@/lib/catalogue/add-forms';
import { type CatalogueEntry, isBox, searchableCataloguePart } from '@/lib/catalogue/catalogue-search';
import { ownedUnitFields } from '@/lib/catalogue/unit-fields';

import EntryDialog from './entry-dialog';
import OwnUnitDialog from './own-unit-dialog';
import { useAdding } from './use-adding';

interface AddActions {
  /** Adds at once, unless there is a half to choose or a code to remember. */
  add(entry: CatalogueEntry): void;
  preview(entry: CatalogueEntry): void;
  addOwn(name: string): void;
  dialogs: ReactNode;
}

/** The ways in which Add takes something into the collection. Draw `dialogs`. */
export function useAddActions({
  system,
  factionId,
  status,
  unknownCode,
  onBoxAdded,
}: {
  system: GameSystem;
  factionId: string | null;
  status: Status;
  unknownCode: string | null;
  /** Called for a box that was added from its preview. */
  onBoxAdded: () => void;
}): AddActions {
  const adding = useAdding();
  const { data: catalogue } = usePart(searchableCataloguePart);
  const [previewed, setPreviewed] = useState<CatalogueEntry>();
  const [ownName, setOwnName] = useState<string>();

  function add(entry: CatalogueEntry): void {
    if (!catalogue) return;
    if (!isBox(entry)) return void adding.unit({ ...ownedUnitFields(entry), status });
    if (entry.halves.length > 0 || unknownCode) return setPreviewed(entry);
    const items = chosenItems(editableLines(entry, catalogue, factionId), BOTH_HALVES, catalogue);
    void adding.box(entry, items, { status });
  }

  const dialogs = (
    <>
      {previewed && catalogue && (
        <EntryDialog
          entry={previewed}
          {...{ catalogue, status, factionId, unknownCode }}
          onAdded={onBoxAdded}
          onClose={() => setPreviewed(undefined)}
        />
      )}
      {ownName !== undefined && (
        <OwnUnitDialog
          name={ownName}
          {...{ system, factionId, status }}
          onClose={() => setOwnName(undefined)}
        />
      )}
    </>
  );
  return { add, preview: setPreviewed, addOwn: setOwnName, dialogs };
}
