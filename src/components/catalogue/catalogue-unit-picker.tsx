import { type ReactNode, useState } from 'react';

import type { GameSystem } from '@contract/vocabulary';

import Button from '@/components/ui/button';
import CardList from '@/components/ui/card-list';
import Dialog from '@/components/ui/dialog';
import EmptyPanel from '@/components/ui/empty-panel';
import Icon from '@/components/ui/icon';
import PartGate from '@/components/ui/part-gate';
import SearchField from '@/components/ui/search-field';
import type { CatalogUnit } from '@/data/types';
import { useLegacyToggle } from '@/hooks/use-legacy-toggle';
import {
  type SearchableCatalogue,
  searchableCataloguePart,
  searchUnits,
} from '@/lib/catalogue/catalogue-search';

import EntryRow from './entry-row';
import HiddenLegacyNotice from './hidden-legacy-notice';

/** A dialog that searches one system's units. It is open for as long as it is mounted. */
export default function CatalogueUnitPicker({
  title = 'Choose a unit',
  system,
  factionId,
  initialQuery = '',
  keep,
  suggested,
  factsOf,
  stayOpen,
  secondary,
  onPick,
  onClose,
}: {
  title?: string;
  system: GameSystem;
  /** This faction's units come first. */
  factionId?: string | null;
  initialQuery?: string;
  keep?: (unit: CatalogUnit) => boolean;
  /** Units that lead the list under a title of their own, such as those that a leader may take. */
  suggested?: { title: string; includes: (unit: CatalogUnit) => boolean };
  /** Replaces a row's faction, role and size. */
  factsOf?: (unit: CatalogUnit) => string;
  /** Lets the user pick one unit after another. */
  stayOpen?: boolean;
  secondary?: ReactNode;
  onPick: (unit: CatalogUnit) => void;
  onClose: () => void;
}): ReactNode {
  const [query, setQuery] = useState(initialQuery);
  const [showLegacy] = useLegacyToggle();

  function pick(unit: CatalogUnit): void {
    if (!stayOpen) onClose();
    onPick(unit);
  }

  function renderList(catalogue: SearchableCatalogue): ReactNode {
    const found = searchUnits(catalogue, query, { system, factionId, keep });
    const units = found.filter(({ legacy }) => showLegacy || !legacy);
    const groups = suggested && [
      { key: 'suggested', title: suggested.title, items: units.filter(suggested.includes) },
      { key: 'others', title: 'Other units', items: units.filter((unit) => !suggested.includes(unit)) },
    ];
    return (
      <CardList
        bare
        items={units}
        groups={groups?.filter(({ items }) => items.length > 0)}
        foldable={false}
        keyOf={(unit) => unit.id}
        renderRow={(unit) => (
          <EntryRow
            entry={unit}
            facts={factsOf?.(unit)}
            catalogue={catalogue}
            end={stayOpen && <Icon name="plus" />}
            onPress={() => pick(unit)}
            testID={`row-pick-${unit.id}`}
          />
        )}
        empty={
          found.length === 0 && (
            <EmptyPanel icon="magnify" title="No match" message="Try another word, or browse the units.">
              <Button kind="outlined" label="Browse" onPress={() => setQuery('')} />
            </EmptyPanel>
          )
        }
        footer={<HiddenLegacyNotice count={found.length - units.length} />}
        resetKey={query}
      />
    );
  }

  return (
    <Dialog
      list
      title={title}
      onClose={onClose}
      dismissLabel={stayOpen ? 'Done' : 'Cancel'}
      secondary={secondary}
      toolbar={
        <SearchField label="Search units" value={query} onChange={setQuery} autoFocus testID="search-units" />
      }
      testID="dialog-unit-picker"
    >
      <PartGate part={searchableCataloguePart}>{renderList}</PartGate>
    </Dialog>
  );
}
