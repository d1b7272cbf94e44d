import { useState } from 'react';

import { createSearch, type Search, type SearchTexts } from '@/lib/search/create-search';

/** A hook of its own, so that the index outlasts each keystroke. */
export function useSearchIndex<T>(items: readonly T[], textsOf: (item: T) => SearchTexts): Search<T> {
  'use memo';
  return createSearch(items, textsOf);
}

/** A search field's state and its results. Declare `textsOf` outside the component. */
export function useSearch<T>(
  items: readonly T[],
  textsOf: (item: T) => SearchTexts,
): { query: string; setQuery(query: string): void; found: T[] } {
  const [query, setQuery] = useState('');
  return { query, setQuery, found: useSearchIndex(items, textsOf).find(query) };
}
