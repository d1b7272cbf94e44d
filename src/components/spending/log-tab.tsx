import type { ReactNode } from 'react';

import Button from '@/components/ui/button';
import LimitMeter from '@/components/ui/limit-meter';
import NoMatches from '@/components/ui/records/no-matches';
import NoRecords from '@/components/ui/records/no-records';
import RecordList from '@/components/ui/records/record-list';
import SearchField from '@/components/ui/search-field';
import { useEditor } from '@/hooks/use-editor';
import { useLedger } from '@/hooks/use-ledger';
import { useRecords } from '@/hooks/use-records';
import { useRoom } from '@/hooks/use-room';
import { useSearch } from '@/hooks/use-search';
import type { OwnedUnit } from '@/lib/collection/shown-unit';
import { monthOf } from '@/lib/dates/days';
import { monthLabel } from '@/lib/dates/labels';
import { groupBy } from '@/lib/lists/group-by';
import { formatMinor } from '@/lib/money/format-money';
import type { SearchTexts } from '@/lib/search/create-search';
import { type LedgerLine, type SpendEntry, totalOf } from '@/lib/spending/ledger';

import PurchaseDialog from './purchase-dialog';
import PurchaseRow from './purchase-row';
import SpendingHero from './spending-hero';

function textsOf({ line: { entry }, unit }: { line: LedgerLine; unit?: OwnedUnit }): SearchTexts {
  return { name: entry.title, also: [entry.source, unit?.name, unit?.customName] };
}

export default function LogTab(): ReactNode {
  const ledger = useLedger();
  const { lines, currency } = ledger;
  const held = useRecords('ownedUnit');
  const units = new Map<string | null, OwnedUnit>(held.map((unit) => [unit.id, unit]));
  const linked = lines.map((line) => ({ line, unit: units.get(line.entry.unitId) }));
  const { query, setQuery, found } = useSearch(linked, textsOf);
  const editor = useEditor<SpendEntry>();
  const ifRoom = useRoom('spendEntries', lines.length);
  const add = { label: 'Log a purchase', onPress: (): void => ifRoom(editor.open) };
  // Matches stay in the order of their dates.
  const matches = new Set(found.map(({ line }) => line));
  const months = groupBy(
    lines.filter((line) => matches.has(line)),
    ({ entry }) => monthOf(entry.date),
  );

  return (
    <>
      <RecordList
        type="spendEntry"
        noun="purchase"
        main={{ ...add, testID: 'button-add-purchase' }}
        groups={Array.from(months, ([key, items]) => ({
          key,
          items,
          title: monthLabel(key),
          count: formatMinor(totalOf(items), currency),
        }))}
        foldable={!query}
        header={
          <>
            <SpendingHero ledger={ledger} />
            {lines.length > 0 && (
              <>
                <SearchField
                  label="Search purchases"
                  value={query}
                  onChange={setQuery}
                  testID="search-purchases"
                />
                <LimitMeter limit="spendEntries" held={lines.length} />
              </>
            )}
          </>
        }
        empty={
          lines.length > 0 ? (
            <NoMatches onClear={() => setQuery('')} />
          ) : (
            <NoRecords
              icon="spending"
              title="Nothing logged yet"
              message="Log boxes, paints and tools as you buy them, and see what the hobby costs."
              testID="empty-spending"
            >
              <Button icon="plus" {...add} />
            </NoRecords>
          )
        }
        onOpen={({ entry }) => editor.open(entry)}
        renderRow={(line, row) => <PurchaseRow line={line} currency={currency} {...row} />}
      />
      {editor.isOpen && <PurchaseDialog entry={editor.record} onClose={editor.close} />}
    </>
  );
}
