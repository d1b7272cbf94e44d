import { type ReactNode, useState } from 'react';

import CardList, { type CardGroup } from '@/components/ui/card-list';
import ChoiceChips from '@/components/ui/choice-chips';
import EmptyPanel from '@/components/ui/empty-panel';
import SearchField from '@/components/ui/search-field';
import { useUnitSearch } from '@/hooks/use-unit-search';
import { factionName } from '@/lib/catalogue/factions';
import { formatMinorRounded } from '@/lib/money/format-money';
import { linesByFaction, type Valuation, type ValuedUnit, worthOf } from '@/lib/valuation/valuation';

import ValuationHero from './valuation-hero';
import ValuedRow from './valued-row';

const VIEWS = [
  { value: 'undocumented', label: 'No photo' },
  { value: 'documented', label: 'Photos' },
  { value: 'unpriced', label: 'Unpriced' },
  { value: 'lines', label: 'All' },
] as const;
type ListView = (typeof VIEWS)[number]['value'];

const NO_MATCH = {
  icon: 'magnify',
  title: 'No matches',
  message: 'Check the spelling, or look under All.',
} as const;
const EMPTY = {
  undocumented: {
    icon: 'check-circle-outline',
    title: 'Every unit has a photo',
    message: 'Make the valuation PDF, and keep a copy away from home.',
  },
  documented: {
    icon: 'camera-outline',
    title: 'No photos yet',
    message: 'Open a unit under No photo to add its first. The most valuable are at the top.',
  },
  unpriced: {
    icon: 'check-circle-outline',
    title: 'Every unit has a price',
    message: 'The total covers your whole collection.',
  },
  lines: NO_MATCH,
} as const;

export default function ValuedList({
  valuation,
  openId,
  onOpen,
}: {
  valuation: Valuation;
  /** The unit whose detail shows beside the list. */
  openId: string | undefined;
  onOpen: (unitId: string) => void;
}): ReactNode {
  const { currency } = valuation;
  const [view, setView] = useState<ListView>(
    valuation.undocumented.length > 0 ? 'undocumented' : 'documented',
  );
  const [query, setQuery] = useState('');
  const found = new Set(
    useUnitSearch(
      valuation.lines.map(({ unit }) => unit),
      query,
    ),
  );
  const shown = valuation[view].filter(({ unit }) => found.has(unit));
  const isRanked = view === 'undocumented';

  function cardOf(key: string, title: string, items: ValuedUnit[]): CardGroup<ValuedUnit> {
    return {
      key,
      title,
      items,
      count: view === 'unpriced' ? undefined : formatMinorRounded(worthOf(items), currency),
    };
  }

  return (
    <CardList
      groups={
        isRanked && shown.length > 0
          ? [cardOf('ranked', 'Most valuable first', shown)]
          : linesByFaction(shown).map(([id, lines]) => cardOf(id, factionName(id), lines))
      }
      keyOf={({ unit }) => unit.id}
      renderRow={(line, position) => (
        <ValuedRow
          line={line}
          currency={currency}
          namesFaction={isRanked}
          showsAlbum={view === 'documented'}
          position={position}
          selected={line.unit.id === openId}
          onPress={() => onOpen(line.unit.id)}
        />
      )}
      header={
        <>
          <SearchField label="Search your units" value={query} onChange={setQuery} testID="search-insured" />
          {query === '' && <ValuationHero valuation={valuation} />}
          <ChoiceChips label="Show" options={VIEWS} value={view} onChange={setView} />
        </>
      }
      empty={<EmptyPanel {...(query ? NO_MATCH : EMPTY[view])} />}
      foldable={!isRanked && query === ''}
    />
  );
}
