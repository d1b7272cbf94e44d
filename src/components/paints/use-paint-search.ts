import { useEffect } from 'react';

import type { Saved } from '@contract/records/table';

import { usePart } from '@/hooks/use-part';
import { useRecords } from '@/hooks/use-records';
import { prepareMatches } from '@/lib/paints/closest';
import { paintLibraryPart } from '@/lib/paints/library';
import { type Paint, paintTexts } from '@/lib/paints/paint';
import { createSearch, type Search } from '@/lib/search/create-search';

/** Long enough for a screen to finish opening, and shorter than anyone takes to start typing. */
const SETTLE_MS = 200;

function usePrepared<T>(search: Search<T> | undefined, paints: readonly Paint[] | undefined): void {
  useEffect(() => {
    if (!search || !paints) return;
    const timer = setTimeout(() => void search.prepare().then(() => prepareMatches(paints)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [search, paints]);
}

/** A search of the user's paints, indexed ahead of the first keystroke. */
export function useMyPaintSearch(): Search<Saved<'paint'>> {
  const paints = useRecords('paint');
  const search = createSearch(paints, paintTexts);
  usePrepared(search, paints);
  return search;
}

/** Loads and indexes the library ahead of the first keystroke. */
export function useWarmLibrary(): void {
  const { data: library } = usePart(paintLibraryPart);
  usePrepared(library?.search, library?.paints);
}
