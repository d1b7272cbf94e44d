import {
  QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Capabilities } from '@contract/api/auth.schema';

import type { RecordStore } from '@/db/record-store';
import { fetchCapabilities } from '@/services/api/account-calls';
import type { ApiError } from '@/services/api/api-error';
import type { Api } from '@/services/api/client';
import { sessionApi } from '@/services/session/link-account';
import type { Session } from '@/services/session/session';

import { useSession, useSessionState } from './use-session';

const CAPABILITIES_KEY = ['capabilities'];

/** The API as the signed-in user, or without a token for a guest. */
export function useApi(): Api {
  const session = useSession();
  const token = useSessionState((state) => state.token);
  return sessionApi(session, token);
}

const queryClients = new WeakMap<RecordStore, QueryClient>();

function queryClientOf(store: RecordStore): QueryClient {
  // A failure shows at once, with its own way to try again, and is never left waiting for a network.
  const client =
    queryClients.get(store) ??
    new QueryClient({
      defaultOptions: {
        queries: { retry: false, networkMode: 'always' },
        mutations: { networkMode: 'always' },
      },
    });
  queryClients.set(store, client);
  return client;
}

/** Each sign-in has a cache of its own, so one account never sees what another fetched. */
export function useApiCache(): QueryClient {
  return queryClientOf(useSessionState((state) => state.store));
}

export function useApiQuery<D>(
  queryKey: QueryKey,
  call: (api: Api) => Promise<D>,
  options?: Omit<UseQueryOptions<D, ApiError>, 'queryKey' | 'queryFn'>,
): UseQueryResult<D, ApiError> {
  const api = useApi();
  return useQuery<D, ApiError>({ ...options, queryKey, queryFn: () => call(api) }, useApiCache());
}

/** The sign-in providers and stores that this server is set up for. */
export function useCapabilities(): UseQueryResult<Capabilities, ApiError> {
  return useApiQuery(CAPABILITIES_KEY, fetchCapabilities);
}

/** The same answer outside a component, fetched again if it is older than `staleTime`. */
export function loadCapabilities(session: Session, staleTime: number): Promise<Capabilities> {
  return queryClientOf(session.state.getState().store).fetchQuery({
    queryKey: CAPABILITIES_KEY,
    queryFn: () => fetchCapabilities(sessionApi(session, null)),
    staleTime,
  });
}
