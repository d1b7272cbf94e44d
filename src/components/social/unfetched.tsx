import type { ReactNode } from 'react';

import EmptyPanel from '@/components/ui/empty-panel';
import ErrorPanel from '@/components/ui/error-panel';
import Loading from '@/components/ui/loading';
import OfflinePanel from '@/components/ui/offline-panel';
import { useIsOffline } from '@/hooks/use-is-offline';
import { type ApiError, hasCode } from '@/services/api/api-error';

import BrokenLink from './broken-link';

export interface Fetching<D = unknown> {
  data: D | undefined;
  error: ApiError | null;
  isFetching: boolean;
  refetch(): unknown;
}

/** What was fetched. It outlasts a failed refresh, but not the answer that it is no longer the user's to see. */
export function shownOf<D>({ data, error }: Fetching<D>): D | undefined {
  return hasCode(error, 'not-found') ? undefined : data;
}

/** Stands in for what has not arrived. */
export default function Unfetched({ query }: { query: Fetching }): ReactNode {
  const isOffline = useIsOffline();
  const { error, isFetching, refetch } = query;
  if (isOffline) return <OfflinePanel />;
  if (!error || isFetching) return <Loading />;
  if (error.code === 'bad-request') return <BrokenLink />;
  if (error.code === 'not-found') {
    return (
      <EmptyPanel
        icon="lock-outline"
        title="Not shared with you"
        message={error.message}
        testID="panel-not-shared"
      />
    );
  }
  return <ErrorPanel error={error} onRetry={() => refetch()} />;
}
