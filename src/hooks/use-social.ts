import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { BorrowRequest } from '@contract/api/borrow.schema';
import type { FeedPage, Leaderboard } from '@contract/api/feed.schema';
import type { Circle } from '@contract/api/friends.schema';
import type { ArmyShare } from '@contract/api/shares.schema';
import type { OwnPost, WallPage } from '@contract/api/showcase.schema';
import type { FriendCollection, Owners } from '@contract/api/shown.schema';

import type { ApiError } from '@/services/api/api-error';
import type { Api } from '@/services/api/client';
import {
  fetchCircle,
  fetchFeed,
  fetchFriendCollection,
  fetchLeaderboard,
  fetchOwners,
} from '@/services/api/friend-calls';
import { fetchLoans, fetchShare } from '@/services/api/sharing-calls';
import { fetchOwnPost, fetchWall, type WallSource } from '@/services/api/showcase-calls';

import { useApi, useApiCache, useApiQuery } from './use-api';
import { useIsOffline } from './use-is-offline';
import { useUser } from './use-session';
import { useIsVisible } from './use-visible';

/** What is fetched again together. `painting` is all that a friend's finish can change. */
export type Topic = 'friends' | 'painting' | 'loans' | 'shares' | 'showcase';

type Fetch<D> = UseQueryResult<D, ApiError>;
export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>, ApiError>;

const SOCIAL = 'social';
const COLLECTION = 'collection';
/** Long enough that stepping in and out of a friend's factions does not fetch all their units at each tap. */
const COLLECTION_FRESH_MS = 15_000;

/** Fetches one topic again, or all. A fetch that is under way may have left too early, so it starts again. */
export async function refreshSocial(cache: QueryClient, topic?: Topic): Promise<void> {
  const queryKey = topic ? [SOCIAL, topic] : [SOCIAL];
  await cache.cancelQueries({ queryKey });
  await cache.invalidateQueries({ queryKey });
}

/** Leaves whole collections out and lets a slow fetch finish, so that polling cannot starve a poor connection. */
export function pollSocial(cache: QueryClient): Promise<void> {
  return cache.invalidateQueries(
    { queryKey: [SOCIAL], predicate: ({ queryKey: [, , subject] }) => subject !== COLLECTION },
    { cancelRefetch: false },
  );
}

/** Someone is signed in, and the device has a network. */
export function useIsConnected(): boolean {
  const isOffline = useIsOffline();
  return useUser() !== null && !isOffline;
}

/** What is out of view rests, and is fetched afresh when it is looked at again. */
function useWhileInView(): { enabled: boolean; subscribed: boolean } {
  return { enabled: useIsConnected(), subscribed: useIsVisible() };
}

function useTopic<D>(
  key: [Topic, ...unknown[]],
  call: (api: Api) => Promise<D>,
  staleTime: number = 0,
): Fetch<D> {
  return useApiQuery([SOCIAL, ...key], call, { ...useWhileInView(), staleTime });
}

function usePages<Page extends { next: string | null }>(
  key: [Topic, ...unknown[]],
  call: (api: Api, before?: string) => Promise<Page>,
): Pages<Page> {
  const api = useApi();
  return useInfiniteQuery<Page, ApiError, InfiniteData<Page>, unknown[], string | undefined>(
    {
      queryKey: [SOCIAL, ...key],
      queryFn: ({ pageParam }) => call(api, pageParam),
      initialPageParam: undefined,
      getNextPageParam: ({ next }) => next,
      ...useWhileInView(),
    },
    useApiCache(),
  );
}

export function useCircle(): Fetch<Circle> {
  return useTopic(['friends'], fetchCircle);
}

export function useFriendCollection(id: string): Fetch<FriendCollection> {
  return useTopic(['painting', COLLECTION, id], (api) => fetchFriendCollection(api, id), COLLECTION_FRESH_MS);
}

export function useOwners(catalogUnitIds: string[]): Fetch<Owners> {
  return useTopic(['friends', 'owners', catalogUnitIds], async (api) =>
    catalogUnitIds.length > 0 ? fetchOwners(api, catalogUnitIds) : [],
  );
}

export function useFeed(month: string): Pages<FeedPage> {
  return usePages(['painting', 'feed', month], (api, before) => fetchFeed(api, month, before));
}

export function useLeaderboard(month: string, runId: string | undefined): Fetch<Leaderboard> {
  return useTopic(['painting', 'leaderboard', runId ?? month], (api) =>
    runId ? fetchLeaderboard(api, 'challenges', runId) : fetchLeaderboard(api, 'months', month),
  );
}

export function useLoans(): Fetch<BorrowRequest[]> {
  return useTopic(['loans'], fetchLoans);
}

export function useShare(armyId: string): Fetch<ArmyShare> {
  return useTopic(['shares', armyId], (api) => fetchShare(api, armyId));
}

export function useWall(source: WallSource): Pages<WallPage> {
  return usePages(['showcase', 'wall', source], (api, before) => fetchWall(api, source, before));
}

export function useOwnPost(unitId: string): Fetch<OwnPost> {
  return useTopic(['showcase', 'unit', unitId], (api) => fetchOwnPost(api, unitId));
}
