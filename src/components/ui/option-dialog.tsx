import type { ReactNode } from 'react';

import { useSearch } from '@/hooks/use-search';
import type { SearchTexts } from '@/lib/search/create-search';

import Button from './button';
import CardList from './card-list';
import CheckMark from './check-mark';
import Dialog from './dialog';
import Icon from './icon';
import type { Option } from './option';
import Row from './row';
import RowGroup from './row-group';
import SearchField from './search-field';
import Text from './text';

const MOST_WITHOUT_SEARCH = 8;

const textsOf = ({ label, facts }: Option<string | number>): SearchTexts => ({ name: label, also: [facts] });

/** A list to choose from, which closes on a choice. A long one is virtual and searchable. */
export default function OptionDialog<V extends string | number>({
  title,
  options,
  value,
  onChoose,
  onClear,
  onClose,
}: {
  title: string;
  options: readonly Option<V>[];
  value?: V | null;
  onChoose: (value: NoInfer<V>) => void;
  onClear?: () => void;
  onClose: () => void;
}): ReactNode {
  const { query, setQuery, found } = useSearch(options, textsOf);
  const long = options.length > MOST_WITHOUT_SEARCH;

  function finish(act: () => void): void {
    onClose();
    act();
  }

  function renderOption(option: Option<V>): ReactNode {
    return (
      <Row
        key={long ? undefined : option.value}
        title={option.label}
        facts={option.facts}
        leading={option.leading ?? (option.icon && <Icon name={option.icon} />)}
        end={<CheckMark round checked={option.value === value} />}
        role="radio"
        aria-checked={option.value === value}
        disabled={option.disabled}
        onPress={() => finish(() => onChoose(option.value))}
        testID={`option-${option.value}`}
      />
    );
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      list={long}
      toolbar={
        long && <SearchField label="Search" value={query} onChange={setQuery} testID="search-options" />
      }
      secondary={onClear && <Button kind="outlined" label="Clear" onPress={() => finish(onClear)} />}
      testID="dialog-options"
    >
      {long ? (
        <CardList
          bare
          items={found}
          keyOf={(option) => String(option.value)}
          renderRow={renderOption}
          resetKey={query}
          empty={<Text tone="muted">Nothing matches. Try fewer letters.</Text>}
        />
      ) : (
        <RowGroup bleed>{options.map(renderOption)}</RowGroup>
      )}
      {options.length === 0 && <Text tone="muted">There is nothing to choose from yet.</Text>}
    </Dialog>
  );
}
