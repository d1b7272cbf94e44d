import { useEffect } from 'react';

import type { Saved } from '@contract/records/table';

import { useRecords } from '@/hooks/use-records';
import { prepareMatches } from '@/lib/paints/closest';
import { paintLibraryPart } from '@/lib/paints/library';
import { paintTexts } from '@/lib/paints/paint';
import { createSearch, type Search } from '@/lib/search/create-search';

/** Long enough for a screen to finish opening, and shorter than anyone takes to start typing. */
const SETTLE_MS = 200;

/** Does work ahead of need, and returns its cancel. A failure is left to the screen that needs the result. */
function onceSettled(work: () => Promise<unknown>): () => void {
  const timer = setTimeout(() => void work().catch(() => undefined), SETTLE_MS);
  return () => clearTimeout(timer);
}

/** A search of the user's paints, indexed ahead of the first keystroke. */
export function useMyPaintSearch(): Search<Saved<'paint'>> {
  const paints = useRecords('paint');
  const search = createSearch(paints, paintTexts);
  useEffect(() => onceSettled(() => search.prepare().then(() => prepareMatches(paints))), [search, paints]);
  return search;
}

/** Loads the library ahead of the tap that opens it, or a paint's equivalents. */
export function useLibraryAhead(): void {
  useEffect(() => onceSettled(paintLibraryPart.load), []);
}

/** Indexes the library ahead of the first keystroke. */
export function useWarmLibrary(): void {
  useEffect(() => onceSettled(() => paintLibraryPart.load().then(({ search }) => search.prepare())), []);
}
