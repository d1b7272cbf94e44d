import { useStoreQuery } from './use-records';
import { useLinkState, useUser } from './use-session';

const FETCHING = {
  icon: 'cloud-outline',
  title: 'Checking your account',
  message: 'Your records will be here in a moment.',
} as const;

const UNREACHED = {
  icon: 'cloud-off-outline',
  title: 'Not synced yet',
  message: 'Your records arrive once this device can sync. You can add more meanwhile.',
} as const;

/** On a new phone, records that have not arrived yet must not look lost. */
export function useUnfetched(neverSynced?: boolean): typeof FETCHING | typeof UNREACHED | undefined {
  const user = useUser();
  const isEmpty = useStoreQuery(({ records }) => records.all('ownedUnit').length === 0);
  const { syncedAt, failure } = useLinkState((state) => state);
  if (!user || !(isEmpty || neverSynced) || syncedAt !== null) return undefined;
  return failure ? UNREACHED : FETCHING;
}
