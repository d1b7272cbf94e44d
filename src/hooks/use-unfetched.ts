import { useStoreQuery } from './use-records';
import { useLinkState, useUser } from './use-session';

const FETCHING = {
  icon: 'cloud-outline',
  title: 'Checking your account',
  message: 'Units from your other devices will be here in a moment.',
} as const;

const UNREACHED = {
  icon: 'cloud-off-outline',
  title: 'Not synced yet',
  message: 'Units from your other devices arrive once this one can sync. You can add more meanwhile.',
} as const;

/** On a new phone, a collection that has not arrived yet must not look lost. */
export function useUnfetched(): typeof FETCHING | typeof UNREACHED | undefined {
  const user = useUser();
  const isEmpty = useStoreQuery(({ records }) => records.all('ownedUnit').length === 0);
  const { syncedAt, failure } = useLinkState((state) => state);
  if (!user || !isEmpty || syncedAt !== null) return undefined;
  return failure ? UNREACHED : FETCHING;
}
