import { savedCursor } from '@/services/sync/cursor';

import { useStoreQuery } from './use-records';
import { useUnfetched } from './use-unfetched';

/** Like `useUnfetched`, and also where units were added before the first sync. Too heavy for the first screen. */
export function useFirstSync(): ReturnType<typeof useUnfetched> {
  return useUnfetched(useStoreQuery((store) => savedCursor(store) === undefined));
}
