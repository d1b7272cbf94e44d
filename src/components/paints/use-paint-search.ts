import { useEffect } from 'react';

import type { Saved } from '@contract/records/table';

import { usePart } from '@/hooks/use-part';
import { useRecords } from '@/hooks/use-records';
import { paintLibraryPart } from '@/lib/paints/library';
import { paintTexts } from '@/lib/paints/paint';
import { createSearch, type Search } from '@/lib/search/create-search';

/** Long enough for a screen to finish opening, and shorter than anyone takes to start typing. */
const SETTLE_MS = 200;

function usePrepared<T>(search: Search<T> | undefined): void {
  useEffect(() => {
    const timer = setTimeout(() => void search?.prepare(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [search]);
}

/** A search of the user's paints, indexed ahead of the first keystroke. */
export function useMyPaintSearch(): Search<Saved<'paint'>> {
  const search = createSearch(useRecords('paint'), paintTexts);
  usePrepared(search);
  return search;
}

/** Loads and indexes the library ahead of the first keystroke. */
export function useWarmLibrary(): void {
  usePrepared(usePart(paintLibraryPart).data?.search);
}
