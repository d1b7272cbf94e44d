import type { ComponentProps, ReactNode } from 'react';

import SearchField from '@/components/ui/search-field';

import AddChips from './add-chips';
import ScanButton from './scan-button';

export default function AddToolbar({
  query,
  autoFocus,
  onQuery,
  ...chips
}: ComponentProps<typeof AddChips> & {
  query: string;
  autoFocus: boolean;
  onQuery: (query: string) => void;
}): ReactNode {
  return (
    <>
      <SearchField
        label="Search units and boxes"
        value={query}
        onChange={onQuery}
        autoFocus={autoFocus}
        trailing={<ScanButton />}
        testID="search-catalogue"
      />
      <AddChips {...chips} />
    </>
  );
}
